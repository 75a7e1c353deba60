import { expect, test } from './support/fixtures';

test('collapses the sheet when it is dragged down', async ({
  page,
  phone,
  app,
  rider,
}) => {
  await phone.openSignedIn(rider);
  await app.getButton(/Claim your first tile/).hover();
  const { y } = await app.getButton(/Claim your first tile/).boundingBox();
  await page.mouse.move(195, y - 12);
  await page.mouse.down();
  await page.mouse.move(195, y + 130, { steps: 10 });
  await page.mouse.up();
  await expect(app.getButton('History')).not.toBeInViewport();
});

test('keeps Stop in view at 200% text on a small screen', async ({
  page,
  phone,
  app,
  rider,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await phone.openSignedIn(rider, { textScale: 2 });
  await app.startRide();
  await expect(app.getButton('Stop')).toBeInViewport({ ratio: 1 });
});
