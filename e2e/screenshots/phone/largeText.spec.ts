// Screenshots of the main screens in German and Polish, at 200% text on 360×640.

import { createRequire } from 'node:module';
import { createInstance } from 'i18next';
import { findDetourEnd } from '../../../dev/tracks/detour';
import { buildRide, buildStandstill } from '../../phone/support/tracks';
import { test } from './fixtures';

test.use({ viewport: { width: 360, height: 640 } });

function createTranslator(lng: string) {
  const translation = createRequire(import.meta.url)(
    `@quadrello/mobile/src/i18n/locales/${lng}.json`
  );
  return createInstance().init({ lng, resources: { [lng]: { translation } } });
}

for (const languageTag of ['de', 'pl']) {
  const t = await createTranslator(languageTag);
  const settings = { languageTag, textScale: 2 };
  const directory = `large-text-${languageTag}`;

  test(`${directory}: sign-in`, async ({ phone, captureScreen }) => {
    await phone.open(settings);
    await captureScreen(`${directory}/sign-in`, t('signIn.headline'));
  });

  test(`${directory}: pages`, async ({
    phone,
    app,
    demoRider,
    captureScreen,
  }) => {
    const nextSquareText = t('tiles.toNextSquare', { count: 3, square: '5×5' });
    const pages = [
      ['progress', nextSquareText, t('progress.charts.totalTiles')],
      ['routes', t('routes.title'), 'Cicero corner'],
      ['history', t('history.title'), t('history.filters.merged')],
      ['import', t('home.import'), 'Strava'],
      ['settings', t('settings.title'), t('settings.appearance')],
    ];
    await phone.openSignedIn(demoRider, settings);
    await captureScreen(`${directory}/map`, nextSquareText);
    for (const [name, buttonText, expectedText] of pages) {
      await app.tapButtons(
        new RegExp(`^${buttonText.replaceAll(/\s/g, '\\s')}`)
      );
      await captureScreen(`${directory}/${name}`, expectedText);
      await app.tapButtons(t('common.back'));
    }
  });

  test(`${directory}: ride`, async ({
    phone,
    app,
    demoRider,
    demoContent,
    captureScreen,
  }) => {
    await phone.openSignedIn(demoRider, settings);
    await app.tapButtons(t('home.record'), t('record.start'));
    await phone.playPoints(
      buildRide(demoContent.playbackRoute.positions).slice(0, 28)
    );
    await captureScreen(`${directory}/record`, t('alerts.newTile'));
    await app.tapButtons(t('record.stop'));
    await captureScreen(
      `${directory}/stop-confirmation`,
      t('record.stopTitle')
    );
    await app.tapButtons(t('record.stopConfirm'));
    await captureScreen(`${directory}/summary`, t('summary.save'));
  });

  test(`${directory}: route`, async ({
    phone,
    app,
    demoRider,
    demoContent,
    captureScreen,
  }) => {
    const points = buildRide(demoContent.routes[0].positions);
    await phone.openSignedIn(demoRider, settings);
    await app.tapButtons(
      t('routes.title'),
      /^Cicero corner.*GPX/,
      t('record.start')
    );
    await phone.playPoints(points.slice(0, 10));
    await captureScreen(`${directory}/next-turn`, t('figures.time'));
    await phone.playPoints(
      buildStandstill(findDetourEnd(points[9], points), 11)
    );
    await captureScreen(
      `${directory}/off-route`,
      t('guidance.status.offRoute')
    );
  });
}
