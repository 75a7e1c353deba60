// Options for one start of the phone page, passed in its query string.

import type { PhoneSettings } from './settings';

const QUERY_PARAMETER = 'launch';

export interface LaunchOptions {
  /** Erases the storage and resets the clock before the app starts. */
  isNewInstall?: boolean;
  /** The link that launches the app. */
  launchUrl?: string;
  settings?: Partial<PhoneSettings>;
}

export function encodeLaunchOptions(options: LaunchOptions): string {
  return `?${new URLSearchParams({ [QUERY_PARAMETER]: JSON.stringify(options) })}`;
}

export function decodeLaunchOptions(queryString: string): LaunchOptions {
  return JSON.parse(
    new URLSearchParams(queryString).get(QUERY_PARAMETER) ?? '{}'
  );
}
