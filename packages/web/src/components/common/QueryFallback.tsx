// Takes the position of data that has not loaded: a skeleton, or the error with
// a retry button.

import type { UseQueryResult } from '@tanstack/react-query';
import { CloudOff, RotateCw } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getRequestErrorKey } from '../../helpers/errorMessages';
import Button from './Button';
import Card from './Card';
import IconBadge from './IconBadge';
import styles from './QueryFallback.module.css';

interface QueryFallbackProps {
  query: UseQueryResult;
}

export default function QueryFallback({
  query,
}: QueryFallbackProps): ReactNode {
  const { t } = useTranslation();

  if (!query.error) {
    return (
      <Card>
        <div
          role="status"
          aria-label={t('common.loading')}
          className={styles.skeleton}
        >
          <span />
          <span />
          <span />
        </div>
      </Card>
    );
  }
  return (
    <Card className={styles.error}>
      <IconBadge icon={CloudOff} tone="danger" />
      <p role="alert">{t(getRequestErrorKey(query.error))}</p>
      <Button variant="secondary" icon={RotateCw} onClick={query.refetch}>
        {t('common.retry')}
      </Button>
    </Card>
  );
}
