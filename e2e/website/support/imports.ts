// Builds files for the import page, uploads them, and holds its transient states.

import type { Page } from '@playwright/test';
import {
  buildGpx,
  buildRouteGpx,
} from '../../../packages/server/src/__tests__/support/activityFiles';
import { buildZip } from '../../../packages/server/src/__tests__/support/archives';
import {
  buildTileBlock,
  buildTileRow,
  buildTrack,
  HOME_X,
  HOME_Y,
} from '../../../packages/server/src/__tests__/support/tracks';

/** Two rides that claim 14 tiles with a 3×3 square, and three files to skip. */
export function buildExportArchive() {
  const blockTrack = buildTrack({
    tiles: buildTileBlock(HOME_X, HOME_Y, 3),
    startedAt: '2025-05-01T08:00:00Z',
  });
  const rowTrack = buildTrack({
    tiles: buildTileRow(HOME_X + 1, HOME_Y + 3, 5),
    startedAt: '2025-05-02T08:00:00Z',
  });
  return buildZip({
    'activities/1.gpx': buildGpx({ segments: blockTrack }),
    'activities/2.gpx': buildGpx({ segments: rowTrack }),
    'activities/3.gpx': buildGpx({ type: 'VirtualRide' }),
    'activities/4.gpx': buildGpx().subarray(0, 600),
    'activities/5.gpx': buildRouteGpx(),
  });
}

export async function chooseFile(page: Page, name: string, buffer: Buffer) {
  await page
    .locator('input[type=file]')
    .setInputFiles({ name, buffer, mimeType: 'application/octet-stream' });
}

/** `files` maps each file name to its content. */
export async function dispatchDragEvent(
  page: Page,
  type: 'dragenter' | 'drop',
  files: Record<string, Buffer>
) {
  const dataTransfer = await page.evaluateHandle(
    entries => {
      const transfer = new DataTransfer();
      for (const { name, bytes } of entries) {
        transfer.items.add(new File([new Uint8Array(bytes)], name));
      }
      return transfer;
    },
    Object.entries(files).map(([name, content]) => ({
      name,
      bytes: [...content],
    }))
  );
  await page
    .getByRole('main')
    .getByRole('presentation')
    .dispatchEvent(type, { dataTransfer });
}

/** Returns a function that lifts the limit. */
export async function limitUploadSpeed(page: Page, bytesPerSecond: number) {
  const session = await page.context().newCDPSession(page);
  const setThroughput = (uploadThroughput: number) =>
    session.send('Network.emulateNetworkConditions', {
      offline: false,
      latency: 0,
      downloadThroughput: -1,
      uploadThroughput,
    });
  await session.send('Network.enable');
  await setThroughput(bytesPerSecond);
  return () => setThroughput(-1);
}

function markAsProcessing(job: object) {
  return { ...job, state: 'processing', processedCount: 412, totalCount: 1038 };
}

/** Reports every job as at file 412 of 1,038, until the page is unrouted. */
export async function reportJobsAsProcessing(page: Page) {
  await page.route(/\/api\/imports\/[\da-f-]{36}$/, async route => {
    const job = await (await route.fetch()).json();
    await route.fulfill({ json: markAsProcessing(job) });
  });
  await page.route('/api/imports', async route => {
    const { jobs } = await (await route.fetch()).json();
    await route.fulfill({ json: { jobs: jobs.map(markAsProcessing) } });
  });
}
