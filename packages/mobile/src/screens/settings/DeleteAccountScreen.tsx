// Deletes the account after the rider types the keyword.

import { ACCOUNT_DELETION_KEYWORD, WEBSITE_PATHS } from '@quadrello/shared';
import Download from 'lucide-react-native/icons/download';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/common/AppText';
import Button from '../../components/common/Button';
import Callout from '../../components/common/Callout';
import ErrorCallout from '../../components/common/ErrorCallout';
import Page from '../../components/common/Page';
import TextField from '../../components/common/TextField';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useOpenWebsite } from '../../hooks/useOpenWebsite';
import { deleteOwnAccount } from '../../store/thunks/signOut';

export default function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const openWebsite = useOpenWebsite();
  const { runThunk, isPending, errorCode } = useAsyncAction();
  const [typedText, setTypedText] = useState('');
  return (
    <Page title={t('deleteAccount.title')}>
      <AppText color="textSecondary">{t('deleteAccount.body')}</AppText>
      <Callout
        icon={Download}
        text={t('deleteAccount.exportHint')}
        action={{
          icon: ExternalLink,
          label: t('settings.exportRides'),
          onPress: () => openWebsite(WEBSITE_PATHS.account),
        }}
      />
      <TextField
        label={t('deleteAccount.prompt', { keyword: ACCOUNT_DELETION_KEYWORD })}
        fillColor="surface"
        autoCapitalize="characters"
        autoCorrect={false}
        value={typedText}
        onChangeText={setTypedText}
      />
      <ErrorCallout errorCode={errorCode} />
      <Button
        variant="danger"
        label={t('deleteAccount.confirm')}
        isDisabled={typedText.trim() !== ACCOUNT_DELETION_KEYWORD}
        isPending={isPending}
        onPress={() => runThunk(deleteOwnAccount())}
      />
    </Page>
  );
}
