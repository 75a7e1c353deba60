import {
  createSignedInPhone,
  disconnectDevice,
} from '../../__tests__/support/testPhone';
import {
  getHomeOffset,
  ROW_TRACK,
  serveRoute,
} from '../../__tests__/support/tracks';
import { selectUnclaimedRouteTileIds } from '../selectors/recording';
import { closeRoute, openRoute, refreshRoutes } from '../thunks/routes';

let phone;
let route;

// The route is opened offline, so every test also depends on the route cache.
beforeEach(async () => {
  phone = await createSignedInPhone();
  route = serveRoute(phone);
  await phone.dispatchAction(refreshRoutes());
  await phone.launchApp(disconnectDevice);
  await phone.dispatchAction(openRoute(route.id));
});

it('marks the unclaimed tiles of the route', () => {
  expect(selectUnclaimedRouteTileIds(phone.state)).toHaveLength(3);
});

it('unmarks a tile once it is claimed', async () => {
  await phone.startRide(ROW_TRACK.slice(0, 2));
  expect(selectUnclaimedRouteTileIds(phone.state)).toHaveLength(2);
});

it('shows the next turn in the ongoing notification', async () => {
  await phone.startRide(ROW_TRACK);
  expect(phone.device.notifications.rideNotification.body).toBe(
    '350\u00A0m · Turn left'
  );
});

it('vibrates once during a minute off the route', async () => {
  await phone.startRide([ROW_TRACK[0]]);
  await phone.playPoints(
    Array.from({ length: 60 }, (_, second) => ({
      ...getHomeOffset(0, 60),
      timeMs: second * 1000,
    }))
  );
  expect(phone.device.haptics.vibrations).toEqual(['warning']);
});

it('keeps the route of a recovered ride', async () => {
  await phone.startRide(ROW_TRACK);
  await phone.launchApp(disconnectDevice);
  expect(phone.state.guidance).toMatchObject({
    route: { id: route.id },
    progress: { status: 'onRoute' },
  });
});

it('recovers no progress from points before the route was opened', async () => {
  await phone.dispatchAction(closeRoute());
  await phone.startRide(ROW_TRACK);
  await phone.dispatchAction(openRoute(route.id));
  await phone.launchApp(disconnectDevice);
  expect(phone.state.guidance.progress.progressM).toBe(0);
});
