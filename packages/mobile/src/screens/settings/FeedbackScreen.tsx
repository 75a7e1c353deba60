// The form for a problem report or an idea, with an optional log.

import { FEEDBACK_KINDS, MAX_FEEDBACK_TEXT_LENGTH } from '@quadrello/shared';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import ChipGroup from '../../components/common/ChipGroup';
import EmptyState from '../../components/common/EmptyState';
import ErrorCallout from '../../components/common/ErrorCallout';
import ListRow from '../../components/common/ListRow';
import Page from '../../components/common/Page';
import SwitchRow from '../../components/common/SwitchRow';
import TextField from '../../components/common/TextField';
import { useServices } from '../../context/ServicesContext';
import {
  useAppDispatch,
  useAppSelector,
  useFormats,
} from '../../hooks/useAppStore';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { ScreenProps } from '../../navigation/types';
import { draftChanged } from '../../store/slices/feedback';
import { sendFeedback } from '../../store/thunks/feedback';

export default function FeedbackScreen({
  navigation,
}: ScreenProps<'Feedback'>): ReactNode {
  const { t } = useTranslation();
  const { formatCount } = useFormats();
  const { diagnosticLog } = useServices();
  const dispatch = useAppDispatch();
  const draft = useAppSelector(state => state.feedback);
  const { runThunk, isPending, errorCode } = useAsyncAction();
  const [logText] = useState(() => diagnosticLog.getText());
  const [isSent, setIsSent] = useState(false);

  if (isSent) {
    return (
      <Page title={t('feedback.title')}>
        <EmptyState
          icon={MailCheck}
          title={t('feedback.sentTitle')}
          body={t('feedback.sentBody')}
          action={{ label: t('common.done'), onPress: navigation.goBack }}
        />
      </Page>
    );
  }
  return (
    <Page title={t('feedback.title')}>
      <ChipGroup
        options={FEEDBACK_KINDS.map(value => ({
          value,
          label: t(`feedback.kinds.${value}`),
        }))}
        selectedValue={draft.kind}
        onSelect={kind => dispatch(draftChanged({ kind }))}
      />
      <TextField
        multiline
        label={t(`feedback.prompts.${draft.kind}`)}
        fillColor="surface"
        value={draft.text}
        maxLength={MAX_FEEDBACK_TEXT_LENGTH}
        hint={`${formatCount(draft.text.length)} / ${formatCount(MAX_FEEDBACK_TEXT_LENGTH)}`}
        onChangeText={text => dispatch(draftChanged({ text }))}
      />
      <Card>
        <SwitchRow
          title={t('feedback.attachLog')}
          subtitle={t('feedback.logContents')}
          isOn={draft.includesLog}
          onChange={includesLog => dispatch(draftChanged({ includesLog }))}
        />
        <ListRow
          titleVariant="body"
          title={t('feedback.readLog')}
          onPress={() => navigation.navigate('FeedbackLog', { logText })}
        />
      </Card>
      <ErrorCallout errorCode={errorCode} />
      <Button
        label={t('feedback.send')}
        isDisabled={draft.text.trim() === ''}
        isPending={isPending}
        onPress={() => runThunk(sendFeedback(logText), () => setIsSent(true))}
      />
    </Page>
  );
}
