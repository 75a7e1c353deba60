import {
  createSignedInPhone,
  disconnectDevice,
  EMAIL,
} from '../../__tests__/support/testPhone';
import { ROW_TRACK, SQUARE_TRACK } from '../../__tests__/support/tracks';
import { selectHistoryItems } from '../selectors/history';
import { selectSquare, selectTodayTileIds } from '../selectors/tiles';
import { stopRide } from '../thunks/rideControls';
import { renameRide } from '../thunks/rides';

let phone;

beforeEach(async () => {
  phone = await createSignedInPhone();
});

const listUploadedSegmentLengths = () =>
  phone.backend
    .getAccount(EMAIL)
    .rides[0].segments.map(segment => segment.length);

describe('after process death', () => {
  it('reopens the ride paused, with its distance', async () => {
    await phone.startRide(ROW_TRACK);
    const { distanceM } = phone.state.recording.ride.totals;
    await phone.launchApp();
    expect(phone.state.recording.ride).toMatchObject({
      state: 'paused',
      isRecovered: true,
      totals: { distanceM },
    });
  });

  it('loses only the point that was being written', async () => {
    await phone.startRide(ROW_TRACK.slice(0, 6));
    const [path] = phone.rideFilePaths;
    await phone.launchApp(({ storage }) =>
      storage.files.set(path, storage.files.get(path).slice(0, -9))
    );
    await phone.recordRide(ROW_TRACK.slice(6, 10));
    expect(listUploadedSegmentLengths()).toEqual([5, 4]);
  });

  it('reopens a stopped ride on its summary, with its title', async () => {
    await phone.startRide(ROW_TRACK);
    await phone.dispatchAction(stopRide());
    await phone.dispatchAction(
      renameRide(phone.state.recording.ride.id, 'Canal "loop"\n')
    );
    await phone.launchApp();
    expect(phone.state.recording.ride).toMatchObject({
      state: 'finished',
      title: 'Canal "loop"\n',
    });
  });
});

describe('when appending fails', () => {
  beforeEach(async () => {
    phone.device.fileSystem.shouldFail = operation =>
      operation === 'appendFile';
    await phone.startRide(ROW_TRACK.slice(0, 8));
  });

  it('warns the rider once', () => {
    expect(phone.device.haptics.vibrations).toEqual(['warning']);
  });

  it('writes the missed points with the next successful append', async () => {
    phone.device.fileSystem.shouldFail = () => false;
    await phone.playPoints([ROW_TRACK[8]]);
    await phone.launchApp();
    await phone.finishAndSave();
    expect(listUploadedSegmentLengths()).toEqual([9]);
  });

  it('still uploads the whole ride', async () => {
    await phone.finishAndSave();
    expect(listUploadedSegmentLengths()).toEqual([8]);
  });
});

describe('when reading fails', () => {
  it('leaves the ride file for the next start', async () => {
    await phone.startRide(ROW_TRACK);
    const { id } = phone.state.recording.ride;
    await phone.launchApp(
      device =>
        (device.fileSystem.shouldFail = operation => operation === 'readFile')
    );
    await phone.launchApp();
    expect(phone.state.recording.ride.id).toBe(id);
  });

  it('does not overwrite the persisted state', async () => {
    const expectedItems = new Map(phone.device.storage.items);
    const consoleLog = jest.spyOn(console, 'log').mockImplementation();
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    await phone.launchApp(
      device =>
        (device.keyValueStorage.getItem = () =>
          Promise.reject(new Error('read failed')))
    );
    consoleLog.mockRestore();
    consoleError.mockRestore();
    expect(phone.device.storage.items).toEqual(expectedItems);
  });

  it('keeps the user when the token is unreadable', async () => {
    await phone.launchApp(
      device =>
        (device.tokenStorage.getToken = () =>
          Promise.reject(new Error('read failed')))
    );
    expect(phone.state).toMatchObject({
      device: { startup: 'failed' },
      account: { user: { email: EMAIL } },
    });
  });
});

describe('an offline start', () => {
  beforeEach(async () => {
    await phone.recordRide(ROW_TRACK);
    await phone.setOnline(false);
    await phone.recordRide(SQUARE_TRACK);
    await phone.launchApp(disconnectDevice);
  });

  it('counts cached and unsent tiles toward the square', () => {
    expect(selectSquare(phone.state).size).toBe(2);
  });

  it('lists unsent and cached rides, newest first', () => {
    expect(selectHistoryItems(phone.state)).toMatchObject([
      { type: 'month', newTileCount: 5 },
      { ride: { state: 'uploading', newTileCount: 2 } },
      { ride: { state: 'synced', newTileCount: 3 } },
    ]);
  });

  it("counts cached and unsent tiles as today's", () => {
    expect(selectTodayTileIds(phone.state)).toHaveLength(5);
  });

  it("resets today's tiles after midnight", async () => {
    await phone.advanceTime(15 * 3_600_000);
    expect(selectTodayTileIds(phone.state)).toEqual([]);
  });
});
