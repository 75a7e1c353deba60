// Goal, language, units and appearance.

import { LOCALE_NAMES } from '@quadrello/shared';
import Languages from 'lucide-react-native/icons/languages';
import Ruler from 'lucide-react-native/icons/ruler';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatSquare } from '../../helpers/numberFormats';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppStore';
import {
  selectAccountSettings,
  selectDistanceUnit,
  selectLocale,
} from '../../store/selectors/settings';
import Card from '../common/Card';
import SettingRow from './SettingRow';

export default function GeneralSettings(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { goalSquare } = useAppSelector(selectAccountSettings);
  const locale = useAppSelector(selectLocale);
  const distanceUnit = useAppSelector(selectDistanceUnit);
  const appearance = useAppSelector(state => state.preferences.appearance);
  return (
    <Card>
      <SettingRow
        icon={Target}
        title={t('settings.goal')}
        value={formatSquare(goalSquare)}
        onPress={() => navigate('Goal')}
      />
      <SettingRow
        icon={Languages}
        title={t('settings.language')}
        value={LOCALE_NAMES[locale]}
        onPress={() => navigate('Language')}
      />
      <SettingRow
        icon={Ruler}
        title={t('settings.units')}
        value={t(`units.${distanceUnit}`)}
        onPress={() => navigate('Units')}
      />
      <SettingRow
        icon={SunMoon}
        title={t('settings.appearance')}
        value={t(`appearance.${appearance}`)}
        onPress={() => navigate('Appearance')}
      />
    </Card>
  );
}
