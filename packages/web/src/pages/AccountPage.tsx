// The account page: score, exports, sign-out and deletion.

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import AccountScoreView from '../components/account/AccountScoreView';
import DeleteAccountCard from '../components/account/DeleteAccountCard';
import NoTilesCard from '../components/account/NoTilesCard';
import SignOutButton from '../components/account/SignOutButton';
import QueryFallback from '../components/common/QueryFallback';
import ContentPage from '../components/layout/ContentPage';
import { useAccountOverview } from '../hooks/useAccountOverview';

export default function AccountPage(): ReactNode {
  const { t } = useTranslation();
  const overviewQuery = useAccountOverview();
  const overview = overviewQuery.data;
  return (
    <ContentPage
      title={t('account.title')}
      description={overview?.user.email}
      action={<SignOutButton />}
    >
      {overview ? (
        <>
          {overview.score ? (
            <AccountScoreView score={overview.score} />
          ) : (
            <NoTilesCard />
          )}
          <DeleteAccountCard />
        </>
      ) : (
        <QueryFallback query={overviewQuery} />
      )}
    </ContentPage>
  );
}
