// Addresses that the server, the website and the app must agree on.

export const APP_ID = 'app.quadrello';

export const WEBSITE_PATHS = {
  home: '/',
  signInForm: '/login',
  /** Followed by `#token=`. The installed app intercepts it. */
  appSignIn: '/sign-in',
  /** Followed by `#token=`. */
  webSignIn: '/web-sign-in',
  archiveImport: '/import',
  account: '/account',
  accountDeleted: '/account-deleted',
  privacy: '/privacy',
} as const;

export const APP_LINKS = {
  /** Followed by `#token=`. */
  signIn: 'quadrello://sign-in',
  /** Followed by `/<platform>?` and `code`, `state` and `scope`, or `error`. */
  connectionCallback: 'quadrello://connections',
} as const;
