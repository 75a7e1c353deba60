// Screenshots of Routes and Route follow.

import { offsetPosition } from '@quadrello/shared';
import { findDetourEnd } from '../../../dev/tracks/detour';
import {
  buildGpxDocument,
  buildRouteGpx,
} from '../../../packages/server/src/__tests__/support/activityFiles';
import { stallCall } from '../../phone/support/responses';
import { buildRide, buildStandstill } from '../../phone/support/tracks';
import { test } from './fixtures';

test('adding a route', async ({ page, phone, app, rider, captureScreen }) => {
  await phone.openSignedIn(rider);
  await app.tapButtons('Routes');
  await captureScreen('routes/empty', 'No routes yet');
  await app.pickFiles('Add GPX file', {
    'cafes.gpx': buildGpxDocument('<wpt lat="41.9" lon="-87.7"/>'),
  });
  await captureScreen('routes/import-failed', 'no route line');
  await stallCall(page, 'POST /routes');
  await app.pickFiles('Add GPX file', {
    'lakefront-north.gpx': buildRouteGpx(),
  });
  await captureScreen('routes/importing', 'lakefront-north.gpx');
});

test('route list', async ({ phone, app, demoRider, captureScreen }) => {
  await phone.openSignedIn(demoRider);
  await app.tapButtons('Routes');
  await captureScreen('routes/list', 'Cicero corner');
  await app.tapButtons('Delete Cicero corner');
  await captureScreen('routes/delete-confirmation', 'Delete this route?');
  await phone.reload({ isOnline: false });
  await app.tapButtons('Routes');
  await captureScreen('routes/offline', 'Can’t reach Quadrello');
});

test('following a route', async ({
  phone,
  app,
  demoRider,
  demoContent,
  captureScreen,
}) => {
  const points = buildRide(demoContent.routes[0].positions, { intervalS: 8 });
  await phone.openSignedIn(demoRider);
  await app.tapButtons('Routes', /^Cicero corner/);
  await captureScreen('route-follow/overview', 'Square after');
  await app.tapButtons('Start');
  await phone.playPoints(
    buildStandstill(offsetPosition(points[0], 420, 260), 2)
  );
  await captureScreen('route-follow/heading-to-route', 'Head to the route');
  await phone.playPoints(points.slice(0, 54));
  await captureScreen('route-follow/next-turn', /^(Turn|Bear) /);
  await phone.playPoints(
    buildStandstill(findDetourEnd(points[53], points), 11)
  );
  await captureScreen('route-follow/off-route', 'Off route');
  await app.tapButtons('Rejoin');
  await captureScreen('route-follow/rejoining', 'Back to the route');
  await phone.playPoints(points.slice(54));
  await captureScreen('route-follow/arrived', 'You have arrived');
});
