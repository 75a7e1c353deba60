// Starts the real server with the website, the stand-in services and the phone
// preview behind one loopback origin. `npm run dev` and the tests share it.

import { createServer, type Server } from 'node:http';
import path from 'node:path';
import { parseConfig } from '@quadrello/server/src/config/config';
import { startServer } from '@quadrello/server/src/startServer';
import express, { type RequestHandler } from 'express';
import { buildDemoContent } from '../demo/content';
import { startPlatformStandIns } from '../platforms/standIns';
import { DEV_API_PATH, PREVIEW_PATH } from './devApi';
import { createDevApiRouter } from './devApiRouter';
import { buildPreview, buildWebsite, startLivePreview } from './frontEnds';
import { GOOGLE_CLIENT_ID } from './googleIssuer';
import { startInbox } from './inbox';
import { listenOnLoopback, LOOPBACK_HOST } from './loopback';
import { createServerProxy } from './serverProxy';

interface StackOptions {
  databaseUrl: string;
  /** Receives the builds and the uploaded files. */
  outputDirectory: string;
  /** 0 selects a free port. */
  port: number;
  logLevel: string;
  /** `live` reloads on source changes; `built` loads faster. */
  previewMode: 'live' | 'built';
}

export interface StackUrls {
  /** The origin of the website, the API, the dev API and the preview. */
  origin: string;
  strava: string;
  ridewithgps: string;
}

export class Stack {
  private readonly app = express();
  // No request timeout, because an archive upload can take hours.
  private readonly gateway: Server = createServer(
    { requestTimeout: 0 },
    this.app
  );
  private readonly stopCallbacks: (() => unknown)[] = [];

  constructor(private readonly options: StackOptions) {}

  /** After a rejection, `stop` releases the parts that did start. */
  async start(): Promise<StackUrls> {
    const origin = await this.startGateway();
    const demoContent = buildDemoContent(Date.now());
    const inbox = await startInbox();
    this.stopCallbacks.push(() => inbox.stop());
    const platforms = await startPlatformStandIns(demoContent.platforms);
    this.stopCallbacks.push(() => platforms.close());
    const previewHandler = await this.startPreview();
    const server = await this.startRealServer(origin, {
      SMTP_URL: inbox.smtpUrl,
      ...platforms.environment,
    });

    this.app.use(PREVIEW_PATH, previewHandler);
    this.app.use(
      DEV_API_PATH,
      await createDevApiRouter(server.context, inbox, demoContent)
    );
    this.app.use(createServerProxy(server.port));
    await platforms.subscribeWebhook(origin);
    return {
      origin,
      strava: platforms.strava.url,
      ridewithgps: platforms.ridewithgps.url,
    };
  }

  async stop(): Promise<void> {
    for (const stopPart of this.stopCallbacks.splice(0).reverse()) {
      await stopPart();
    }
  }

  private async startGateway(): Promise<string> {
    const port = await listenOnLoopback(this.gateway, this.options.port);
    this.stopCallbacks.push(() => this.gateway.close().closeAllConnections());
    return `http://${LOOPBACK_HOST}:${port}`;
  }

  private async startPreview(): Promise<RequestHandler> {
    if (this.options.previewMode === 'built') {
      return buildPreview(path.join(this.options.outputDirectory, 'preview'));
    }
    const preview = await startLivePreview(this.gateway);
    this.stopCallbacks.push(() => preview.stop());
    return preview.handler;
  }

  private async startRealServer(
    origin: string,
    standInEnvironment: Record<string, string>
  ): ReturnType<typeof startServer> {
    const { databaseUrl, outputDirectory, logLevel } = this.options;
    const websiteDirectory = path.join(outputDirectory, 'website');
    await buildWebsite(websiteDirectory);
    const config = parseConfig({
      DATABASE_URL: databaseUrl,
      PUBLIC_URL: origin,
      HOST: LOOPBACK_HOST,
      PORT: '0',
      TRUST_PROXY_HOPS: '1',
      LOG_LEVEL: logLevel,
      MAIL_FROM: 'Quadrello <hello@quadrello.test>',
      UPLOAD_DIRECTORY: path.join(outputDirectory, 'uploads'),
      GOOGLE_CLIENT_IDS: GOOGLE_CLIENT_ID,
      ...standInEnvironment,
    });
    const server = await startServer(config, {
      websiteDirectory,
      parserWorkerUrl: new URL('../parserWorker.js', import.meta.url),
      googleJwksUrl: `${origin}${DEV_API_PATH}/google/certs`,
    });
    this.stopCallbacks.push(() => server.stop());
    return server;
  }
}
