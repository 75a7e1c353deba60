import { createSignedInPhone } from '../../__tests__/support/testPhone';
import { ROW_TRACK, SQUARE_TRACK } from '../../__tests__/support/tracks';
import { BASE_TIMEOUT_MS } from '../../services/api/transport';
import { selectClaimedTiles } from '../selectors/tiles';
import { selectUploadPhase } from '../selectors/uploads';
import { deleteSavedRide, renameRide } from '../thunks/rides';
import { refreshTiles } from '../thunks/tiles';
import { retryUpload } from '../thunks/uploads';

const UPLOAD = { route: 'POST /rides' };
const FIRST_UPLOAD = { ...UPLOAD, count: 1 };

let phone;

beforeEach(async () => {
  phone = await createSignedInPhone();
});

function getRetryDelayS() {
  const [{ uploadStatus }] = phone.state.uploads.rides;
  return (uploadStatus.nextAttemptAtMs - phone.device.clock.getTimeMs()) / 1000;
}

it('removes the ride file once the server has the ride', async () => {
  await phone.recordRide(ROW_TRACK);
  expect(phone.rideFilePaths).toEqual([]);
});

it('keeps the tiles of an uploaded ride when the next tile request fails', async () => {
  phone.backend.failRequests(503, 'unavailable', { route: 'GET /tiles' });
  await phone.recordRide(ROW_TRACK);
  expect(selectClaimedTiles(phone.state).size).toBe(3);
});

describe('the retry delay', () => {
  beforeEach(async () => {
    phone.backend.failRequests(503, 'unavailable', UPLOAD);
    await phone.recordRide(ROW_TRACK);
  });

  it('doubles from 30 s to 30 min', async () => {
    const delaysS = [];
    while (delaysS.length < 8) {
      delaysS.push(getRetryDelayS());
      await phone.advanceTime(getRetryDelayS() * 1000);
    }
    expect(delaysS).toEqual([30, 60, 120, 240, 480, 960, 1800, 1800]);
  });

  it('is still pending after a restart in the background', async () => {
    await phone.launchApp(device => device.appLifecycle.setForeground(false));
    expect(getRetryDelayS()).toBe(30);
  });

  it('keeps doubling after a restart in the foreground', async () => {
    await phone.launchApp();
    expect(getRetryDelayS()).toBe(60);
  });

  it.each(['setOnline', 'setForeground'])(
    'ends when %s becomes true',
    async method => {
      await phone[method](false);
      await phone[method](true);
      expect(phone.countRequests(UPLOAD.route)).toBe(2);
    }
  );
});

it('retries after a request times out', async () => {
  phone.backend.delayRequests(FIRST_UPLOAD);
  await phone.recordRide(ROW_TRACK);
  await phone.advanceTime(BASE_TIMEOUT_MS + 1000);
  await phone.advanceTime(30_000);
  expect(phone.serverRides).toHaveLength(1);
});

it('keeps the ride when a captive portal answers with status 200', async () => {
  phone.backend.interceptRequests(
    () => new Response('<html>Sign in to Wi-Fi</html>'),
    UPLOAD
  );
  await phone.recordRide(ROW_TRACK);
  expect(phone.rideFilePaths).toHaveLength(1);
});

it.each([
  [400, 'waiting'],
  [403, 'waiting'],
  [429, 'waiting'],
  [409, 'failed'],
  [413, 'failed'],
  [422, 'failed'],
])('leaves the ride after status %d as %s', async (status, expectedPhase) => {
  phone.backend.failRequests(status, 'invalid_request', UPLOAD);
  const rideId = await phone.recordRide(ROW_TRACK);
  expect(selectUploadPhase(phone.state, rideId)).toBe(expectedPhase);
});

it('releases the tiles after status 410', async () => {
  phone.backend.failRequests(410, 'ride_deleted', UPLOAD);
  await phone.recordRide(ROW_TRACK);
  expect(selectClaimedTiles(phone.state).size).toBe(0);
});

describe('a failed ride', () => {
  beforeEach(async () => {
    phone.backend.failRequests(422, 'invalid_request', FIRST_UPLOAD);
    await phone.recordRide(ROW_TRACK);
  });

  it('is not retried after a restart', async () => {
    await phone.launchApp();
    expect(phone.countRequests(UPLOAD.route)).toBe(1);
  });

  it('uploads on Retry', async () => {
    await phone.dispatchAction(retryUpload(phone.state.uploads.rides[0]));
    expect(phone.serverRides).toHaveLength(1);
  });

  it('does not block later rides', async () => {
    const id = await phone.recordRide(SQUARE_TRACK);
    expect(phone.serverRides).toMatchObject([{ id }]);
  });
});

it('does not upload a ride that was deleted offline', async () => {
  await phone.setOnline(false);
  await phone.dispatchAction(
    deleteSavedRide(await phone.recordRide(ROW_TRACK))
  );
  await phone.launchApp();
  expect(phone.countRequests(UPLOAD.route)).toBe(0);
});

describe('after a lost response', () => {
  let rideId;

  function serveRideDetail(source) {
    const respond = () =>
      Response.json({ ride: { ...phone.serverRides[0], source } });
    phone.backend.interceptRequests(respond, { route: 'GET /rides/:id' });
  }

  beforeEach(async () => {
    phone.backend.loseResponses(FIRST_UPLOAD);
    rideId = await phone.recordRide(ROW_TRACK);
  });

  it("sends a new title to the server's copy", async () => {
    phone.backend.interceptRequests(
      async (_handle, request) =>
        Response.json(
          Object.assign(phone.serverRides[0], await request.json())
        ),
      { route: 'PATCH /rides/:id' }
    );
    await phone.dispatchAction(renameRide(rideId, 'Canal loop'));
    await phone.advanceTime(30_000);
    expect(phone.serverRides).toMatchObject([{ title: 'Canal loop' }]);
  });

  it("deletes the server's copy too", async () => {
    serveRideDetail('phone');
    await phone.dispatchAction(deleteSavedRide(rideId));
    expect(phone.serverRides).toEqual([]);
  });

  it("releases the tiles of the server's copy on deletion", async () => {
    serveRideDetail('phone');
    await phone.dispatchAction(refreshTiles());
    await phone.dispatchAction(deleteSavedRide(rideId));
    expect(selectClaimedTiles(phone.state).size).toBe(0);
  });

  it("keeps the server's copy when it has merged with a watch recording", async () => {
    serveRideDetail('merged');
    await phone.dispatchAction(deleteSavedRide(rideId));
    expect(phone.serverRides).toHaveLength(1);
  });
});
