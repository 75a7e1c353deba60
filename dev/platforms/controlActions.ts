// The actions that change a stand-in account's state, and their HTTP client.

export const CONTROL_ACTION_LABELS = {
  expire: 'Expire the tokens',
  revoke: 'Revoke access',
  rateLimit: 'Exceed the rate limit',
  outage: 'Start an outage',
  restore: 'End rate limit and outage',
} as const;
export type ControlAction = keyof typeof CONTROL_ACTION_LABELS;

export async function sendControlAction(
  standInUrl: string,
  accountName: string,
  action: ControlAction
): Promise<void> {
  const response = await fetch(standInUrl, {
    method: 'POST',
    body: new URLSearchParams({ account: accountName, action }),
  });
  if (!response.ok) {
    throw new Error(`Action ${action} returned status ${response.status}`);
  }
}
