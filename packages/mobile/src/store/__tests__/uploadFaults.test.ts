import fc from 'fast-check';
import { createSignedInPhone, EMAIL } from '../../__tests__/support/testPhone';
import { ROW_TRACK } from '../../__tests__/support/tracks';
import { saveRide, stopRide } from '../thunks/rideControls';

const RIDE_COUNT = 200;
const POINTS = ROW_TRACK.slice(0, 4);
const NEXT_UPLOAD = { route: 'POST /rides', count: 1 };

const FAULTS = [
  () => undefined,
  phone => phone.launchApp(),
  phone => phone.backend.loseResponses(NEXT_UPLOAD),
  phone => phone.backend.failRequests(500, 'internal', NEXT_UPLOAD),
  phone => phone.advanceTime(45_000),
  async phone => {
    await phone.revokeSession();
    await phone.signIn();
  },
];

it('neither loses nor duplicates any of 200 rides under random faults', async () => {
  const faults = fc.sample(fc.noBias(fc.constantFrom(...FAULTS)), {
    seed: 14,
    numRuns: 3 * RIDE_COUNT,
  });
  const phone = await createSignedInPhone();
  const expectedRides = [];

  while (expectedRides.length < RIDE_COUNT) {
    await phone.startRide(POINTS);
    expectedRides.push({
      id: phone.state.recording.ride.id,
      pointCount: POINTS.length,
    });
    await faults.pop()(phone);
    // Not awaited, so that a fault can interrupt the write or the upload.
    phone.store.dispatch(stopRide());
    await faults.pop()(phone);
    phone.store.dispatch(saveRide());
    await faults.pop()(phone);
    if (phone.state.recording.ride) {
      await phone.finishAndSave();
    }
  }
  for (
    let attempt = 0;
    attempt < RIDE_COUNT && phone.rideFilePaths.length > 0;
    attempt++
  ) {
    await phone.advanceTime(30 * 60_000);
  }

  const storedRides = phone.backend.getAccount(EMAIL).rides;
  expect(
    storedRides.map(({ ride, segments }) => ({
      id: ride.id,
      pointCount: segments.flat().length,
    }))
  ).toEqual(expectedRides);
});
