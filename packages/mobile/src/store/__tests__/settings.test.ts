import {
  createSignedInPhone,
  disconnectDevice,
  EMAIL,
} from '../../__tests__/support/testPhone';
import { ROW_TRACK } from '../../__tests__/support/tracks';
import { SYNC_RETRY_DELAY_MS } from '../effects/session';
import { selectAccountSettings } from '../selectors/settings';
import { draftChanged } from '../slices/feedback';
import { changeSettings } from '../thunks/account';
import { sendFeedback } from '../thunks/feedback';

let phone;

beforeEach(async () => {
  phone = await createSignedInPhone();
});

const getServerUser = () => phone.backend.getAccount(EMAIL).user;

describe('heart-rate upload turned off while offline', () => {
  beforeEach(async () => {
    await phone.dispatchAction(changeSettings({ hrUploadAllowed: true }));
    await phone.setOnline(false);
    await phone.dispatchAction(changeSettings({ hrUploadAllowed: false }));
  });

  it('stays off across a restart', async () => {
    await phone.launchApp(disconnectDevice);
    expect(selectAccountSettings(phone.state).hrUploadAllowed).toBe(false);
  });

  it('reaches the server when the network returns', async () => {
    await phone.setOnline(true);
    expect(getServerUser().hrUploadAllowed).toBe(false);
  });

  it('reaches the server after a 401 and a new sign-in', async () => {
    await phone.revokeSession();
    await phone.signIn();
    expect(getServerUser().hrUploadAllowed).toBe(false);
  });
});

it('sends a change that was made during an earlier request', async () => {
  phone.store.dispatch(changeSettings({ goalSquare: 20 }));
  await phone.dispatchAction(changeSettings({ goalSquare: 30 }));
  expect(getServerUser().goalSquare).toBe(30);
});

it('retries a change after a server error', async () => {
  phone.backend.failRequests(503, 'unavailable', {
    route: 'PATCH /account',
    count: 1,
  });
  await phone.dispatchAction(changeSettings({ goalSquare: 20 }));
  await phone.advanceTime(SYNC_RETRY_DELAY_MS);
  expect(getServerUser().goalSquare).toBe(20);
});

describe('feedback', () => {
  beforeEach(() =>
    phone.dispatchAction(draftChanged({ text: 'The map is blank.' }))
  );

  it('omits the log unless the rider attaches it', async () => {
    await phone.dispatchAction(sendFeedback('log text'));
    expect(phone.backend.getAccount(EMAIL).feedback).toEqual([
      { kind: 'problem', text: 'The map is blank.' },
    ]);
  });

  it('keeps the draft when sending fails', async () => {
    await phone.setOnline(false);
    await expect(phone.dispatchAction(sendFeedback(''))).rejects.toMatchObject({
      code: 'network',
    });
    expect(phone.state.feedback.text).toBe('The map is blank.');
  });

  it('has a log of event names and status codes only', async () => {
    await phone.recordRide(ROW_TRACK);
    const [, ...entries] = phone.services.diagnosticLog.getText().split('\n');
    expect(
      entries.filter(entry => !/^\S+Z [a-z/ ]+(\d{3})?$/i.test(entry))
    ).toEqual([]);
  });
});
