// A test user with an account at one platform stand-in.

import {
  connectionListSchema,
  importJobDetailSchema,
  importJobListSchema,
  routeListSchema,
  type Platform,
  type SyncTrigger,
} from '@quadrello/shared';
import { approveAuthorization } from '../../../../../dev/platforms/consentClient';
import type { StandInActivity } from '../../../../../dev/platforms/content';
import {
  sendControlAction,
  type ControlAction,
} from '../../../../../dev/platforms/controlActions';
import { runDueJobs } from './jobs';
import {
  buildActivity,
  buildRoute,
  type PlatformTestServer,
} from './platforms';
import { createSessionClient, createTestUser } from './testUser';

export type PlatformRider = Awaited<ReturnType<typeof createPlatformRider>>;

export async function createPlatformRider(
  server: PlatformTestServer,
  platform: Platform
) {
  const user = await createTestUser(server);
  const standIn = server.standIns[platform];
  const path = `/connections/${platform}`;

  return {
    ...user,
    account: standIn.getAccount(user.id),

    /** Follows the server's address across a restart. */
    get api() {
      return createSessionClient(server, user.sessionToken);
    },

    /** Approves the consent page; returns the body that completes it. */
    async authorize({ accountName = user.id, deselectedScope = '' } = {}) {
      const { body } = await this.api.post(path).expect(200);
      return approveAuthorization(
        body.authorizationUrl,
        accountName,
        deselectedScope
      );
    },

    /** Returns the job of the first sync, once it has ended or is delayed. */
    async connect(accountName = user.id) {
      const completion = await this.authorize({ accountName });
      await this.api.post(`${path}/complete`).send(completion).expect(200);
      const [job] = await this.listJobs();
      return this.waitForJob(job.id);
    },

    /** Returns the job, once it has ended or is delayed. */
    async sync(trigger: SyncTrigger = 'manual') {
      const { body } = await this.api
        .post(`${path}/sync`)
        .query({ trigger })
        .expect(202);
      return this.waitForJob(body.id);
    },

    async disconnect() {
      await this.api.delete(path).expect(204);
      await runDueJobs(server.context);
    },

    async sendControlAction(action: ControlAction) {
      await sendControlAction(standIn.url, user.id, action);
      await runDueJobs(server.context);
    },

    async waitForJob(jobId: string) {
      await runDueJobs(server.context);
      const { body } = await this.api.get(`/imports/${jobId}`).expect(200);
      return importJobDetailSchema.parse(body);
    },

    async listJobs() {
      const { body } = await this.api.get('/imports').expect(200);
      return importJobListSchema.parse(body).jobs;
    },

    async findConnection() {
      const { body } = await this.api.get('/connections').expect(200);
      return connectionListSchema.parse(body).connections.at(0);
    },

    async listRideTitles(): Promise<string[]> {
      const { body } = await this.api.get('/rides').expect(200);
      return body.rides.map((ride: { title: string }) => ride.title);
    },

    async getLatestRideDetail() {
      const { body } = await this.api.get('/rides').expect(200);
      const response = await this.api.get(`/rides/${body.rides[0].id}`);
      return response.body;
    },

    async listRoutes() {
      const { body } = await this.api.get('/routes').expect(200);
      return routeListSchema.parse(body).routes;
    },

    /** Counts the stand-in's successful responses for an activity or route. */
    countDownloads(externalId: string) {
      return this.account.requests.filter(
        ({ url, status }) => status === 200 && url.includes(externalId)
      ).length;
    },
  };
}

/** Returns a connected rider who has imported Ride 0, Ride 1 and one route. */
export async function createSyncedRider(
  server: PlatformTestServer,
  platform: Platform
) {
  const rider = await createPlatformRider(server, platform);
  rider.account.addActivity(buildActivity(0));
  rider.account.addActivity(buildActivity(1));
  rider.account.addRoute(buildRoute());
  await rider.connect();
  return rider;
}

/** Returns an unconnected rider whose account has one activity a day. */
export async function createRiderWithHistory(
  server: PlatformTestServer,
  platform: Platform,
  activityCount: number,
  overrides: Partial<StandInActivity> = {}
) {
  const rider = await createPlatformRider(server, platform);
  for (let ageDays = 0; ageDays < activityCount; ageDays++) {
    rider.account.addActivity(buildActivity(ageDays, overrides));
  }
  return rider;
}
