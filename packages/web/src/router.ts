// Maps the website's paths to its pages.

import { WEBSITE_PATHS } from '@quadrello/shared';
import { createBrowserRouter } from 'react-router';
import SessionGuard from './components/layout/SessionGuard';
import SiteLayout from './components/layout/SiteLayout';
import AccountDeletedPage from './pages/AccountDeletedPage';
import AccountPage from './pages/AccountPage';
import AppLinkPage from './pages/AppLinkPage';
import ErrorPage from './pages/ErrorPage';
import HomePage from './pages/HomePage';
import ImportPage from './pages/ImportPage';
import NotFoundPage from './pages/NotFoundPage';
import PrivacyPage from './pages/PrivacyPage';
import SignInPage from './pages/SignInPage';
import WebLinkPage from './pages/WebLinkPage';

const pageRoutes = [
  { path: WEBSITE_PATHS.home, Component: HomePage },
  { path: WEBSITE_PATHS.signInForm, Component: SignInPage },
  { path: WEBSITE_PATHS.appSignIn, Component: AppLinkPage },
  { path: WEBSITE_PATHS.webSignIn, Component: WebLinkPage },
  { path: WEBSITE_PATHS.accountDeleted, Component: AccountDeletedPage },
  { path: WEBSITE_PATHS.privacy, Component: PrivacyPage },
  {
    Component: SessionGuard,
    children: [
      { path: WEBSITE_PATHS.archiveImport, Component: ImportPage },
      { path: WEBSITE_PATHS.account, Component: AccountPage },
    ],
  },
  { path: '*', Component: NotFoundPage },
];

export const router = createBrowserRouter([
  {
    Component: SiteLayout,
    children: [{ ErrorBoundary: ErrorPage, children: pageRoutes }],
  },
]);
