import {
  WATCH_HEART_RATE_BPM,
  WatchStandIn,
} from '@quadrello/dev/watch/watchStandIn';
import { createSignedInPhone, EMAIL } from '../../__tests__/support/testPhone';
import { buildTrack, ROW_TRACK } from '../../__tests__/support/tracks';
import { changeSettings } from '../thunks/account';
import { pauseRide } from '../thunks/rideControls';
import { signOut } from '../thunks/signOut';

let phone;
let watch;

beforeEach(async () => {
  phone = await createSignedInPhone();
  watch = new WatchStandIn(phone.device);
  await watch.signIn();
});

async function startOnWatch(points) {
  await watch.startRide();
  await phone.waitUntilIdle();
  await phone.playPoints(points);
}

async function chooseOnWatch(...states) {
  for (const state of states) {
    await phone.advanceTime(1000);
    await watch.chooseState(state);
  }
  await phone.waitUntilIdle();
}

function relaunchInBackground() {
  const { watchConnection } = phone.device;
  return phone.launchApp(device => {
    device.appLifecycle.setForeground(false);
    device.watchConnection = watchConnection;
  });
}

describe('a request', () => {
  it('gets no token from a signed-out phone', async () => {
    await phone.dispatchAction(signOut());
    await expect(watch.signIn()).rejects.toThrow('signed_out');
  });

  it("is refused for another user's watch", async () => {
    await phone.dispatchAction(signOut());
    await phone.signIn('other@example.com');
    await expect(watch.sync()).rejects.toThrow('different_user');
  });

  it('gets an error with its requestId when it is invalid', async () => {
    const replyJson = await phone.device.watchConnection.sendRequest(
      '{"requestId":"7","type":"unknown"}'
    );
    expect(JSON.parse(replyJson)).toEqual({
      type: 'error',
      requestId: '7',
      code: 'invalid_request',
    });
  });
});

describe('a ride started on the watch', () => {
  it('is joined by a phone in the foreground', async () => {
    await startOnWatch([]);
    expect(phone.state.recording.ride.jointId).toBe(watch.ride.jointId);
  });

  it('is announced once by a phone in the background', async () => {
    await phone.setForeground(false);
    await startOnWatch(ROW_TRACK);
    await watch.sync();
    expect(phone.device.notifications.alerts).toMatchObject([
      { title: 'Your watch is recording' },
    ]);
  });
});

describe('a joint ride', () => {
  beforeEach(() => startOnWatch(ROW_TRACK));

  it.each([[['paused']], [['paused', 'recording']], [['finished']]])(
    'follows the watch through %j',
    async states => {
      await chooseOnWatch(...states);
      expect(phone.state.recording.ride.state).toBe(states.at(-1));
    }
  );

  it.each(['saved', 'discarded'])(
    'is %s on the phone with the watch',
    async state => {
      await chooseOnWatch('finished', state);
      expect(phone.state.recording.closedRide.state).toBe(state);
    }
  );

  it('pauses on the watch with the phone', async () => {
    await phone.dispatchAction(pauseRide());
    await watch.sync();
    expect(watch.ride.state).toBe('paused');
  });

  it('keeps recording on the phone when the watch stopped while out of range', async () => {
    watch.link.isInRange = false;
    await chooseOnWatch('finished', 'discarded');
    await phone.playPoints(ROW_TRACK);
    watch.link.isInRange = true;
    await watch.sync();
    expect(phone.state.recording.ride.state).toBe('recording');
  });

  it("is announced once after the phone's process died in the background", async () => {
    await relaunchInBackground();
    await watch.sync();
    await watch.sync();
    expect(phone.device.notifications.alerts).toMatchObject([
      { title: 'Your watch is recording' },
    ]);
  });
});

describe('a watch that the phone has just joined', () => {
  beforeEach(async () => {
    await phone.setForeground(false);
    await startOnWatch(ROW_TRACK);
    await watch.sync();
    await phone.startRide();
  });

  it('keeps recording when the phone loses location access', async () => {
    phone.device.location.emitFailure('permissionDenied');
    await watch.sync();
    expect(watch.ride.state).toBe('recording');
  });

  it("keeps recording when the phone's process dies", async () => {
    await relaunchInBackground();
    await watch.sync();
    expect(watch.ride.state).toBe('recording');
  });
});

describe('with heart rate chosen for the health store', () => {
  const WORKOUT_WITH_HEART_RATE = {
    heartRates: expect.arrayContaining([
      expect.objectContaining({ hr: WATCH_HEART_RATE_BPM }),
    ]),
  };

  beforeEach(() =>
    phone.dispatchAction(
      changeSettings({ healthSaveFields: ['workout', 'heartRate'] })
    )
  );

  async function saveJointRideOnPhone() {
    await startOnWatch(ROW_TRACK);
    await watch.sync();
    await phone.finishAndSave();
    await chooseOnWatch('saved');
  }

  it('writes all chunks of a watch-only ride as one workout', async () => {
    const points = buildTrack([0, 0], [80, 0]);
    await phone.setForeground(false);
    await startOnWatch(points);
    await chooseOnWatch('finished', 'saved');
    expect(
      phone.device.healthStore.workouts.map(
        workout => workout.heartRates.length
      )
    ).toEqual([points.length]);
  });

  it("writes a joint ride once, with the watch's heart rate", async () => {
    await saveJointRideOnPhone();
    expect(phone.device.healthStore.workouts).toMatchObject([
      WORKOUT_WITH_HEART_RATE,
    ]);
  });

  it("writes the watch's track when the phone joined only the end", async () => {
    await phone.setForeground(false);
    await startOnWatch(buildTrack([-9, 0], [0, 0]));
    await watch.sync();
    await phone.startRide(ROW_TRACK);
    await watch.sync();
    await phone.finishAndSave();
    await chooseOnWatch('saved');
    expect(phone.device.healthStore.workouts).toMatchObject([
      { distanceM: expect.closeTo(20_000, -3) },
    ]);
  });

  it('sends no heart rate to the server', async () => {
    await saveJointRideOnPhone();
    const points = phone.backend
      .getAccount(EMAIL)
      .rides.flatMap(ride => ride.segments.flat());
    expect(new Set(points.map(point => point.hr))).toEqual(
      new Set([undefined])
    );
  });
});
