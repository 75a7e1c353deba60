// Privacy, export, sign-out and account deletion.

import { WEBSITE_PATHS } from '@quadrello/shared';
import Download from 'lucide-react-native/icons/download';
import ExternalLink from 'lucide-react-native/icons/external-link';
import LogOut from 'lucide-react-native/icons/log-out';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useOpenWebsite } from '../../hooks/useOpenWebsite';
import { signOut } from '../../store/thunks/signOut';
import AppIcon from '../common/AppIcon';
import Callout from '../common/Callout';
import Card from '../common/Card';
import Dialog from '../common/Dialog';
import SettingRow from './SettingRow';

export default function AccountSettings(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const openWebsite = useOpenWebsite();
  const dispatch = useAppDispatch();
  const email = useAppSelector(state => state.account.user?.email);
  const unsentCount = useAppSelector(
    state => state.uploads.rides.length + (state.recording.ride ? 1 : 0)
  );
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  return (
    <>
      <Card>
        <SettingRow
          icon={ShieldCheck}
          title={t('privacy.title')}
          onPress={() => navigate('Privacy')}
        />
        <SettingRow
          role="link"
          icon={Download}
          title={t('settings.exportRides')}
          subtitle={t('settings.exportRidesBody')}
          trailing={<AppIcon icon={ExternalLink} color="textSecondary" />}
          onPress={() => openWebsite(WEBSITE_PATHS.account)}
        />
        <SettingRow
          icon={LogOut}
          title={t('settings.signOut')}
          subtitle={email}
          trailing={null}
          onPress={() => setIsConfirmingSignOut(true)}
        />
        <SettingRow
          icon={Trash2}
          title={t('deleteAccount.title')}
          titleColor="danger"
          onPress={() => navigate('DeleteAccount')}
        />
      </Card>
      {isConfirmingSignOut && (
        <Dialog
          icon={LogOut}
          title={t('settings.signOutTitle')}
          body={t('settings.signOutBody')}
          action={{
            label: t('settings.signOut'),
            onPress: () => dispatch(signOut()),
          }}
          onDismiss={() => setIsConfirmingSignOut(false)}
        >
          {unsentCount > 0 && (
            <Callout
              tone="highlight"
              text={t('settings.unsentRides', { count: unsentCount })}
            />
          )}
        </Dialog>
      )}
    </>
  );
}
