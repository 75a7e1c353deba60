import { summarizeTrack } from '@quadrello/shared';
import { createSignedInPhone } from '../../__tests__/support/testPhone';
import { ROW_TRACK } from '../../__tests__/support/tracks';
import { SIGNAL_TIMEOUT_MS } from '../effects/recording';
import { selectClaimedTiles } from '../selectors/tiles';
import { discardRide, pauseRide, stopRide } from '../thunks/rideControls';
import { resolveLocationProblem, startRecording } from '../thunks/rideStart';

let phone;

beforeEach(async () => {
  phone = await createSignedInPhone();
});

describe('location', () => {
  it('is not read before Start', () => {
    expect(phone.device.location.isWatched).toBe(false);
  });

  it.each([
    ['Pause', pauseRide],
    ['Stop', stopRide],
  ])('is not read after %s', async (_name, createAction) => {
    await phone.startRide(ROW_TRACK);
    await phone.dispatchAction(createAction());
    expect(phone.device.location.isWatched).toBe(false);
  });

  it('is still read in the background', async () => {
    await phone.startRide();
    await phone.setForeground(false);
    expect(phone.device.location.isWatched).toBe(true);
  });
});

describe('Start', () => {
  it.each(['requestable', 'denied', 'approximate', 'servicesOff'])(
    'begins no ride when location access is %s',
    async access => {
      phone.device.permissions.locationAccess = access;
      await phone.startRide();
      expect(phone.state.recording).toMatchObject({
        ride: null,
        locationProblem: access,
      });
    }
  );

  it('begins the ride once the rider grants access', async () => {
    phone.device.permissions.locationAccess = 'requestable';
    await phone.dispatchAction(resolveLocationProblem('requestable'));
    expect(phone.state.recording.ride.state).toBe('recording');
  });

  it('begins no ride when the foreground service cannot start', async () => {
    phone.device.notifications.startError = new Error('start failed');
    await phone.startRide();
    expect(phone.state).toMatchObject({
      recording: { ride: null },
      notices: { current: { kind: 'recordingUnavailable' } },
    });
  });

  it('begins one ride on a double tap', async () => {
    await Promise.all([
      phone.dispatchAction(startRecording()),
      phone.dispatchAction(startRecording()),
    ]);
    expect(phone.rideFilePaths).toHaveLength(1);
  });
});

describe('a fix', () => {
  it('is dropped when it is older than Start', async () => {
    await phone.startRide();
    phone.device.location.emitFix({
      ...ROW_TRACK[0],
      timeMs: phone.device.clock.getTimeMs() - 1,
    });
    expect(phone.state.recording.ride.totals.lastPoint).toBeNull();
  });

  it('is dropped when the receiver repeats an old one', async () => {
    await phone.startRide(ROW_TRACK);
    const { totals } = phone.state.recording.ride;
    phone.device.location.emitFix(totals.firstPoint);
    expect(phone.state.recording.ride.totals).toEqual(totals);
  });

  it('is dropped when its accuracy exceeds 50 m', async () => {
    await phone.startRide([{ ...ROW_TRACK[0], accuracyM: 51 }]);
    expect(phone.state.recording.ride.totals.lastPoint).toBeNull();
  });

  it('adds no distance across a pause', async () => {
    await phone.startRide([ROW_TRACK[0]]);
    await phone.dispatchAction(pauseRide());
    await phone.startRide([ROW_TRACK[1]]);
    expect(phone.state.recording.ride.totals.distanceM).toBe(0);
  });
});

describe("the phone's clock", () => {
  const HOUR_MS = 3_600_000;
  const WHOLE_RIDE = {
    distanceM: expect.closeTo(summarizeTrack([ROW_TRACK]).distanceM, 0),
  };

  it('loses no distance when it is an hour ahead of GPS time', async () => {
    await phone.startRide();
    await phone.advanceTime(10_000);
    await phone.playPoints(ROW_TRACK, -HOUR_MS);
    await phone.finishAndSave();
    expect(phone.serverRides).toMatchObject([WHOLE_RIDE]);
  });

  it('loses no distance when it is set back during the ride', async () => {
    await phone.startRide(ROW_TRACK.slice(0, 6));
    await phone.advanceTime(-HOUR_MS);
    await phone.playPoints(ROW_TRACK.slice(6));
    await phone.finishAndSave();
    expect(phone.serverRides).toMatchObject([WHOLE_RIDE]);
  });
});

describe('the ongoing notification', () => {
  it('shows the distance', async () => {
    await phone.startRide(ROW_TRACK);
    expect(phone.device.notifications.rideNotification.title).toBe(
      'Recording · 3.6\u00A0km'
    );
  });

  it('ends at Stop', async () => {
    await phone.startRide(ROW_TRACK);
    await phone.dispatchAction(stopRide());
    expect(phone.device.notifications.rideNotification).toBeNull();
  });
});

it('announces a loss of GPS once', async () => {
  await phone.startRide([ROW_TRACK[0]]);
  await phone.setForeground(false);
  await phone.advanceTime(5 * SIGNAL_TIMEOUT_MS);
  expect(phone.device.notifications.alerts).toMatchObject([
    { title: 'No GPS signal' },
  ]);
});

it('pauses when location permission is revoked during the ride', async () => {
  await phone.startRide(ROW_TRACK);
  phone.device.location.emitFailure('permissionDenied');
  expect(phone.state.recording).toMatchObject({
    ride: { state: 'paused' },
    locationProblem: 'denied',
  });
});

it('pauses when precise location is turned off during the ride', async () => {
  await phone.startRide(ROW_TRACK);
  phone.device.permissions.locationAccess = 'approximate';
  await phone.advanceTime(SIGNAL_TIMEOUT_MS);
  expect(phone.state.recording).toMatchObject({
    ride: { state: 'paused' },
    locationProblem: 'approximate',
  });
});

it('discards a 25 s ride with a notice', async () => {
  await phone.startRide(ROW_TRACK.slice(0, 2));
  await phone.dispatchAction(stopRide());
  expect(phone.state).toMatchObject({
    recording: { ride: null },
    notices: { current: { kind: 'rideTooShort' } },
  });
});

it('releases the tiles of a discarded ride', async () => {
  await phone.startRide(ROW_TRACK);
  await phone.dispatchAction(discardRide());
  expect(selectClaimedTiles(phone.state).size).toBe(0);
});
