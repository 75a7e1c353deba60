// The account page: score, exports, sign-out and deletion.

import { buffer, json } from 'node:stream/consumers';
import { signInRider } from '../../dev/stack/rider';
import { createEmail, expect, test } from '../support/fixtures';
import { buildExportArchive } from './support/imports';
import { openSignedIn } from './support/session';
import { serveWorldTiles } from './support/worldTiles';

test('points a rider without tiles to the import', async ({ page, rider }) => {
  await openSignedIn(page, rider, '/account');

  await page.getByRole('link', { name: 'Import rides' }).click();

  await expect(page).toHaveURL('/import');
});

test('loads again after a failure', async ({ page, rider }) => {
  await page.route('/api/tiles', route => route.abort(), { times: 1 });
  await openSignedIn(page, rider, '/account');

  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByText(rider.email)).toBeVisible();
});

test('counts the tiles outside the drawing', async ({ page, rider }) => {
  await serveWorldTiles(page);

  await openSignedIn(page, rider, '/account');

  await expect(
    page.getByText(/^1\d\d,\d{3} more tiles lie outside/)
  ).toBeVisible();
});

test('revokes the session on sign-out', async ({ page, rider }) => {
  await openSignedIn(page, rider, '/account');

  await page.getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByRole('link', { name: 'Sign in' })).toBeVisible();
  await expect(page).toHaveURL('/');
  expect((await rider.api.request('GET', '/account')).status).toBe(401);
});

test.describe('with rides', () => {
  test.beforeEach(async ({ page, rider }) => {
    await rider.api.importFile('export.zip', await buildExportArchive());
    await openSignedIn(page, rider, '/account');
  });

  test('shows the square, the next square and the goal', async ({ page }) => {
    await expect(
      page.getByRole('heading', { name: 'Your square 3×3' })
    ).toBeVisible();
    await expect(page.getByText('4 tiles to a 4×4')).toBeVisible();
    await expect(
      page.getByText('14 of 100 tiles for your 10×10 goal')
    ).toBeVisible();
  });

  test('downloads the chosen tiles in the chosen format', async ({ page }) => {
    const downloadEvent = page.waitForEvent('download');
    await page.getByRole('radio', { name: 'Missing for your goal' }).check();
    await page.getByRole('radio', { name: 'GeoJSON' }).check();
    await page.getByRole('button', { name: 'Download tiles' }).click();
    const download = await downloadEvent;

    expect(download.suggestedFilename()).toBe('quadrello-goal.geojson');
    expect(await json(await download.createReadStream())).toHaveProperty(
      'features.length',
      86
    );
  });

  test('downloads rides that give another account the same tiles', async ({
    page,
    rider,
    stackUrls,
  }) => {
    const downloadEvent = page.waitForEvent('download');
    await page.getByRole('button', { name: 'Download rides' }).click();
    const download = await downloadEvent;

    const otherRider = await signInRider(stackUrls.origin, createEmail());
    await otherRider.api.importFile(
      download.suggestedFilename(),
      await buffer(await download.createReadStream())
    );

    expect(await otherRider.api.getJson('/tiles')).toEqual(
      await rider.api.getJson('/tiles')
    );
  });

  test('refuses deletion until DELETE is typed', async ({ page }) => {
    await page.getByRole('button', { name: 'Delete account' }).click();

    await page.getByLabel('Type DELETE to confirm').fill('DELET');

    await expect(
      page.getByRole('button', { name: 'Delete for good' })
    ).toBeDisabled();
  });

  test('acceptance 11: deletion signs out every device and leaves no rides', async ({
    page,
    rider,
    stackUrls,
  }) => {
    const otherDevice = await signInRider(stackUrls.origin, rider.email);

    await page.getByRole('button', { name: 'Delete account' }).click();
    await page.getByLabel('Type DELETE to confirm').fill('DELETE');
    await page.getByRole('button', { name: 'Delete for good' }).click();

    await expect(page.getByText('Your account is deleted')).toBeVisible();
    expect((await otherDevice.api.request('GET', '/account')).status).toBe(401);
    const newAccount = await signInRider(stackUrls.origin, rider.email);
    expect(await newAccount.api.getJson('/rides')).toMatchObject({ rides: [] });
  });
});
