// Screenshots of Import and the platform connections.

import { sendControlAction } from '../../../dev/platforms/controlActions';
import { buildImportJob } from '../../../dev/standIns/importJob';
import { answerCall } from '../../phone/support/responses';
import { buildExportArchive } from '../../website/support/imports';
import { test } from './fixtures';

const JOBS_IN_EACH_STATE = [
  buildImportJob({ fileName: 'lakefront.gpx' }),
  buildImportJob({
    kind: 'zip',
    state: 'processing',
    fileName: 'export_2026.zip',
    processedCount: 412,
    totalCount: 1038,
  }),
  buildImportJob({
    kind: 'platform',
    state: 'processing',
    platform: 'strava',
    processedCount: 96,
    totalCount: 450,
    resumesAt: new Date().toISOString(),
  }),
  buildImportJob({
    kind: 'fit',
    state: 'done',
    fileName: 'sunday-loop.fit',
    ridesAdded: 1,
    tilesAdded: 7,
  }),
  buildImportJob({ state: 'done', fileName: 'commute.gpx' }),
  buildImportJob({
    state: 'failed',
    fileName: 'notes.gpx',
    error: 'no_position',
  }),
];

test('import jobs', async ({ page, phone, app, rider, captureScreen }) => {
  await phone.openSignedIn(rider);
  await app.tapButtons('Import');
  await captureScreen('import/no-jobs', 'Nothing imported yet');
  await answerCall(page, 'GET /imports', { jobs: JOBS_IN_EACH_STATE });
  await phone.reload();
  await app.tapButtons('Import');
  await app.getText('no GPS track').scrollIntoViewIfNeeded();
  await captureScreen('import/job-states', 'notes.gpx');
  await phone.reload({ isOnline: false });
  await app.tapButtons('Import');
  await captureScreen('import/offline', 'No connection');
});

test('skipped files', async ({ phone, app, rider, captureScreen }) => {
  await phone.openSignedIn(rider);
  await rider.api.importFile('export_2026.zip', await buildExportArchive());
  await phone.advanceTime(30_000);
  await captureScreen('import/finished-notice', 'Import finished');
  await phone.reload();
  await app.tapButtons('Import', /Show 3 skipped/);
  await captureScreen('import/skipped-files', 'activities/3.gpx');
});

test('connection states', async ({
  phone,
  app,
  rider,
  stackUrls,
  captureScreen,
}) => {
  const connectStrava = async () => {
    await app.answerConsent('Connect with Strava', rider.email, 'Authorize');
    await app.tapButtons(/^Import finished/);
  };
  await phone.openSignedIn(rider);
  await app.tapButtons('Import', /^Strava/);
  await captureScreen('import/before-connecting', 'Strava requires');
  await connectStrava();
  await captureScreen('import/connected', 'Synced today');
  await app.tapButtons('Disconnect');
  await captureScreen('import/disconnect-confirmation', 'will be deleted');
  await sendControlAction(stackUrls.strava, rider.email, 'expire');
  await app.tapButtons('Cancel', 'Sync now', /^Import failed/);
  await captureScreen('import/expired', 'has expired');
  await connectStrava();
  await sendControlAction(stackUrls.strava, rider.email, 'revoke');
  await test.expect
    .poll(() => rider.api.getJson('/connections'))
    .toMatchObject({ connections: [{ state: 'revoked' }] });
  await app.tapButtons('Back', 'Back', 'Import');
  await captureScreen('import/revoked', 'were deleted because');
});
