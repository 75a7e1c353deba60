// Strava's push subscription: validates the callback URL and posts events to it.

import { randomUUID } from 'node:crypto';
import { stringify } from 'lossless-json';
import type { Account } from '../account';

export type ActivityEventType = 'create' | 'update' | 'delete';

export class Webhook {
  private callbackUrl: string | null = null;

  async subscribe(callbackUrl: string, verifyToken: string): Promise<void> {
    const challenge = randomUUID();
    const query = new URLSearchParams({
      'hub.mode': 'subscribe',
      'hub.verify_token': verifyToken,
      'hub.challenge': challenge,
    });
    const response = await fetch(`${callbackUrl}?${query}`);
    const body = await response.text();
    if (body !== JSON.stringify({ 'hub.challenge': challenge })) {
      throw new Error(
        `callbackUrl did not echo hub.challenge: ${response.status} ${body}`
      );
    }
    this.callbackUrl = callbackUrl;
  }

  sendActivityEvent(
    account: Account,
    type: ActivityEventType,
    activityId: string
  ): Promise<void> {
    return this.sendEvent(account, {
      object_type: 'activity',
      aspect_type: type,
      object_id: BigInt(activityId),
      updates: {},
    });
  }

  sendDeauthorizationEvent(account: Account): Promise<void> {
    return this.sendEvent(account, {
      object_type: 'athlete',
      aspect_type: 'update',
      object_id: BigInt(account.id),
      updates: { authorized: 'false' },
    });
  }

  private async sendEvent(account: Account, fields: object): Promise<void> {
    if (this.callbackUrl === null) {
      return;
    }
    const response = await fetch(this.callbackUrl, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: stringify({
        ...fields,
        owner_id: BigInt(account.id),
        subscription_id: 1,
        event_time: Math.floor(Date.now() / 1000),
      }),
    });
    if (response.status !== 200) {
      throw new Error(`callbackUrl returned status ${response.status}`);
    }
  }
}
