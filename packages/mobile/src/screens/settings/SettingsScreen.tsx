// The list of all settings.

import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/common/AppText';
import Card from '../../components/common/Card';
import Page from '../../components/common/Page';
import SectionHeading from '../../components/common/SectionHeading';
import AccountSettings from '../../components/settings/AccountSettings';
import GeneralSettings from '../../components/settings/GeneralSettings';
import HealthSettings from '../../components/settings/HealthSettings';
import SettingRow from '../../components/settings/SettingRow';
import { useServices } from '../../context/ServicesContext';
import type { ScreenProps } from '../../navigation/types';

export default function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>): ReactNode {
  const { t } = useTranslation();
  const { buildInfo } = useServices();
  return (
    <Page title={t('settings.title')}>
      <GeneralSettings />
      <SectionHeading title={t('settings.healthAndPrivacy')} />
      <HealthSettings />
      <SectionHeading title={t('settings.beta')} />
      <Card>
        <SettingRow
          icon={MessageSquare}
          title={t('settings.feedback')}
          onPress={() => navigation.navigate('Feedback')}
        />
      </Card>
      <SectionHeading title={t('settings.account')} />
      <AccountSettings />
      <AppText variant="secondary" color="textSecondary" isCentered>
        {t('settings.version', { version: buildInfo.appVersion })}
      </AppText>
    </Page>
  );
}
