import { APP_LINKS } from '@quadrello/shared';
import {
  createSignedInPhone,
  createTestPhone,
  EMAIL,
} from '../../__tests__/support/testPhone';
import { ROW_TRACK } from '../../__tests__/support/tracks';
import { selectClaimedTiles } from '../selectors/tiles';
import { sendSignInLink, signInWithGoogle } from '../thunks/signIn';
import { deleteOwnAccount, signOut } from '../thunks/signOut';
import { syncAccount } from '../thunks/account';

const OTHER_EMAIL = 'other@example.com';

describe('sign-in', () => {
  it('completes on a cold start from the e-mail link', async () => {
    const phone = await createTestPhone();
    await phone.dispatchAction(sendSignInLink(EMAIL));
    const url = `https://quadrello.test/sign-in#token=${phone.backend.getLinkToken(EMAIL)}`;
    await phone.launchApp(device => (device.deepLinks.initialUrl = url));
    expect(phone.state.account.user.email).toBe(EMAIL);
  });

  it('reports an unknown link', async () => {
    const phone = await createTestPhone();
    await phone.openLink(`${APP_LINKS.signIn}#token=unknown`);
    expect(phone.state.session).toMatchObject({
      status: 'closed',
      errorCode: 'invalid_link',
    });
  });

  it('completes with a Google ID token', async () => {
    const phone = await createTestPhone();
    phone.device.googleSignIn.idToken =
      phone.backend.createGoogleIdToken(EMAIL);
    await phone.dispatchAction(signInWithGoogle());
    expect(phone.state.account.user.email).toBe(EMAIL);
  });

  it("stays signed in by link when Google's chooser then fails", async () => {
    const phone = await createTestPhone();
    phone.device.googleSignIn.requestIdToken = async () => {
      await phone.signIn();
      throw new Error('chooser was closed');
    };
    await phone.store.dispatch(signInWithGoogle());
    expect(phone.state.session.status).toBe('open');
  });

  it("ignores another account's link while signed in", async () => {
    const phone = await createSignedInPhone();
    await phone.signIn(OTHER_EMAIL);
    expect(phone.state.account.user.email).toBe(EMAIL);
  });
});

describe('a 401 during a ride', () => {
  let phone;

  beforeEach(async () => {
    phone = await createSignedInPhone();
    await phone.startRide(ROW_TRACK);
    await phone.revokeSession();
  });

  it('signs the user out', () => {
    expect(phone.state.session).toMatchObject({
      status: 'closed',
      signOutReason: 'revoked',
    });
  });

  it('stops reading the location', () => {
    expect(phone.device.location.isWatched).toBe(false);
  });

  it('uploads the ride when the same user signs in again', async () => {
    await phone.signIn();
    expect(phone.serverRides).toHaveLength(1);
  });

  it('does not count the ride for another user', async () => {
    await phone.signIn(OTHER_EMAIL);
    expect(selectClaimedTiles(phone.state).size).toBe(0);
  });
});

it('reopens a ride paused when a 401 came before it was long enough', async () => {
  const phone = await createSignedInPhone();
  await phone.startRide(ROW_TRACK.slice(0, 2));
  await phone.revokeSession();
  await phone.signIn();
  expect(phone.state.recording.ride).toMatchObject({ state: 'paused' });
});

it("uploads no ride with another user's token when the persisted user is outdated", async () => {
  const phone = await createSignedInPhone();
  phone.backend.failRequests(503, 'unavailable', {
    route: 'POST /rides',
    count: 1,
  });
  await phone.recordRide(ROW_TRACK);
  const outdatedItems = new Map(phone.device.storage.items);
  await phone.dispatchAction(signOut());
  await phone.signIn(OTHER_EMAIL);
  await phone.launchApp(({ storage }) =>
    outdatedItems.forEach((value, key) => storage.items.set(key, value))
  );
  expect(phone.backend.getAccount(OTHER_EMAIL).rides).toHaveLength(0);
});

it('ignores a response that arrives after another user has signed in', async () => {
  const phone = await createSignedInPhone();
  const releaseResponse = phone.backend.delayRequests({
    route: 'GET /account',
    count: 1,
  });
  phone.backend.failRequests(503, 'unavailable', {
    route: 'DELETE /auth/session',
  });
  phone.store.dispatch(syncAccount());
  await phone.dispatchAction(signOut());
  await phone.signIn(OTHER_EMAIL);
  releaseResponse();
  await phone.waitUntilIdle();
  expect(phone.state.account.user.email).toBe(OTHER_EMAIL);
});

it('removes cached server data at sign-out', async () => {
  const phone = await createSignedInPhone();
  await phone.recordRide(ROW_TRACK);
  await phone.dispatchAction(signOut());
  expect([...phone.device.storage.files.keys()]).toEqual([]);
});

describe('account deletion', () => {
  let phone;

  beforeEach(async () => {
    phone = await createSignedInPhone();
    phone.backend.failRequests(503, 'unavailable', { route: 'POST /rides' });
    await phone.recordRide(ROW_TRACK);
  });

  it('erases all files of the user', async () => {
    await phone.dispatchAction(deleteOwnAccount());
    expect([...phone.device.storage.files.keys()]).toEqual([]);
  });

  it('erases unsent rides when a concurrent request gets its 401 first', async () => {
    phone.backend.interceptRequests(
      async handleRequest => {
        const response = await handleRequest();
        await phone.dispatchAction(syncAccount());
        return response;
      },
      { route: 'DELETE /account' }
    );
    await phone.dispatchAction(deleteOwnAccount());
    expect(phone.rideFilePaths).toEqual([]);
  });

  it('signs out as revoked when it gets a 401 itself', async () => {
    phone.backend.revokeSessions();
    await Promise.allSettled([phone.dispatchAction(deleteOwnAccount())]);
    expect(phone.state.session.signOutReason).toBe('revoked');
  });
});
