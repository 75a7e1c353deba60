import { MAX_TITLE_LENGTH } from '@quadrello/shared';
import { getTileCenter } from '../../dev/tracks/tileTrack';
import { expect, test } from './support/fixtures';
import {
  buildBlockRide,
  buildRowRide,
  buildTileRide,
  HOME_TILE,
} from './support/tracks';

test('acceptance 8: deleting the sole claimer of 5 tiles lowers the total and the square', async ({
  phone,
  app,
  rider,
}) => {
  await rider.api.uploadRide(buildBlockRide(2));
  await rider.api.uploadRide(
    buildTileRide([
      [4202, 6088],
      [4202, 6090],
      [4200, 6090],
    ]),
    { title: 'Outer edge' }
  );
  await phone.openSignedIn(rider);
  await expect(app.getFigure('Tiles: 9')).toBeVisible();
  await app.tapButtons('History', /^Outer edge/, 'Delete ride', 'Delete');
  await expect(app.getText('Outer edge')).toBeHidden();
  await app.tapButtons('Back');
  await expect(app.getFigure('Tiles: 4')).toBeVisible();
  await expect(app.getFigure('Square: 2×2')).toBeVisible();
});

test('lists a renamed ride under its new title', async ({
  phone,
  app,
  rider,
}) => {
  await rider.api.uploadRide(buildRowRide(2), { title: 'Commute' });
  await phone.openSignedIn(rider);
  await app.tapButtons('History', /^Commute/, 'Rename ride');
  await app.typeText('<b>Café</b> & back');
  await app.tapButtons('Done', 'Back');
  await expect(app.getButton(/^<b>Café<\/b> & back/)).toBeVisible();
});

test('opens the claiming ride from the tile sheet', async ({
  page,
  phone,
  app,
  rider,
}) => {
  await rider.api.uploadRide(buildRowRide(2), { title: 'Commute' });
  await phone.openSignedIn(rider);
  await app.getFigure('Tiles: 2').waitFor();
  await phone.map.tapPosition(getTileCenter(HOME_TILE));
  await app.tapButtons(/First ride here/);
  await expect(page.getByRole('heading', { name: 'Commute' })).toBeVisible();
});

test('filters the list by source', async ({ phone, app, rider }) => {
  await rider.api.uploadRide(buildRowRide(2));
  await phone.openSignedIn(rider);
  await app.tapButtons('History');
  await app.chooseOption('Watch');
  await expect(app.getText('No rides from this source')).toBeVisible();
});

test('opens a ride offline that only the filtered list has loaded', async ({
  page,
  phone,
  app,
  rider,
}) => {
  await phone.openSignedIn(rider);
  await app.tapButtons('History');
  await app.getText('No rides yet').waitFor();
  await rider.api.uploadRide(buildRowRide(2), { title: 'Commute' });
  await app.chooseOption('Phone');
  await app.getButton(/^Commute/).waitFor();
  await phone.updateSettings({ isOnline: false });
  await app.tapButtons(/^Commute/);
  await expect(page.getByRole('heading', { name: 'Commute' })).toBeVisible();
});

test('keeps Delete in view below the longest title', async ({
  phone,
  app,
  rider,
}) => {
  const title = 'W'.repeat(MAX_TITLE_LENGTH);
  await rider.api.uploadRide(buildRowRide(2), { title });
  await phone.openSignedIn(rider);
  await app.tapButtons('History', new RegExp(`^${title}`));
  await expect(app.getButton('Delete ride')).toBeInViewport({ ratio: 1 });
});
