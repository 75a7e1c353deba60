import { createSignedInPhone } from '../../__tests__/support/testPhone';
import { ROW_TRACK } from '../../__tests__/support/tracks';
import { selectAccountSettings } from '../selectors/settings';
import { changeSettings, enableHealthField } from '../thunks/account';
import { writeWorkout } from '../thunks/workouts';

const REQUIRED_KEYS = [
  'rideId',
  'title',
  'startedAtMs',
  'endedAtMs',
  'distanceM',
];

let phone;

beforeEach(async () => {
  phone = await createSignedInPhone();
});

it('writes no workout by default', async () => {
  await phone.recordRide(ROW_TRACK);
  expect(phone.device.healthStore.workouts).toEqual([]);
});

it.each([
  [['workout'], []],
  [['workout', 'route'], ['route']],
  [['workout', 'calories'], ['activeKilocalories']],
])(
  'writes for the fields %j the optional keys %j',
  async (healthSaveFields, optionalKeys) => {
    await phone.dispatchAction(changeSettings({ healthSaveFields }));
    await phone.recordRide(ROW_TRACK);
    expect(phone.device.healthStore.workouts.map(Object.keys)).toEqual([
      [...REQUIRED_KEYS, ...optionalKeys],
    ]);
  }
);

it('writes the workout of a ride that a 401 ended', async () => {
  await phone.dispatchAction(enableHealthField('workout'));
  await phone.startRide(ROW_TRACK);
  await phone.revokeSession();
  expect(phone.device.healthStore.workouts).toHaveLength(1);
});

it('asks for access to the chosen fields only', async () => {
  await phone.dispatchAction(enableHealthField('workout'));
  await phone.dispatchAction(enableHealthField('calories'));
  expect(phone.device.healthStore.accessRequests).toEqual([
    ['workout'],
    ['workout', 'calories'],
  ]);
});

it('leaves a field off when access is denied', async () => {
  phone.device.healthStore.access = 'denied';
  await phone.dispatchAction(enableHealthField('workout'));
  expect(selectAccountSettings(phone.state).healthSaveFields).toEqual([]);
});

describe('when the health store refuses the workout', () => {
  beforeEach(async () => {
    await phone.dispatchAction(enableHealthField('workout'));
    phone.device.healthStore.access = 'denied';
    await phone.recordRide(ROW_TRACK);
  });

  it('still uploads the ride', () => {
    expect(phone.serverRides).toHaveLength(1);
  });

  it('writes it once on repeated retries', async () => {
    phone.device.healthStore.access = 'granted';
    const { workout } = phone.state.workoutFailure;
    await phone.dispatchAction(writeWorkout(workout));
    await phone.dispatchAction(writeWorkout(workout));
    expect(phone.device.healthStore.workouts).toEqual([workout]);
  });
});
