// Says why a request failed. Renders nothing without an error.

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getRequestErrorKey } from '../../helpers/errorMessages';
import Notice from './Notice';

interface RequestErrorNoticeProps {
  error: Error | null;
}

export default function RequestErrorNotice({
  error,
}: RequestErrorNoticeProps): ReactNode {
  const { t } = useTranslation();
  return error && <Notice tone="danger">{t(getRequestErrorKey(error))}</Notice>;
}
