import { expect, test } from './support/fixtures';

const COLLAPSED_HEIGHT = 104;

test.describe('a sheet that is dragged down', () => {
  test.use({ contextOptions: { reducedMotion: 'no-preference' } });

  test.beforeEach(async ({ page, phone, app, rider }) => {
    await phone.openSignedIn(rider);
    await app.getButton(/Claim your first tile/).hover();
    const { y } = await app.getButton(/Claim your first tile/).boundingBox();
    await page.mouse.move(195, y - 12);
    await page.mouse.down();
    await page.mouse.move(195, y + 130, { steps: 10 });
    await page.mouse.up();
  });

  test('collapses', async ({ app }) => {
    await expect(app.getButton('History')).not.toBeInViewport();
  });

  test('expands below the map button for a tapped tile', async ({
    page,
    app,
  }) => {
    await page.waitForFunction(
      height => window.phone.findVisibleMap().props.bottomInset === height,
      COLLAPSED_HEIGHT
    );
    await page.mouse.click(195, 300);
    await expect(app.getText('Ride through any part')).toBeInViewport({
      ratio: 1,
    });
    await expect
      .poll(async () => {
        const button = await app.getButton('Recentre the map').boundingBox();
        const heading = await app.getText(/^Tile \d/).boundingBox();
        return heading.y - (button.y + button.height);
      })
      .toBeGreaterThan(0);
  });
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
