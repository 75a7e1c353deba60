import { buildImportJob } from '@quadrello/dev/standIns/importJob';
import { APP_LINKS } from '@quadrello/shared';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { stopRide } from '../store/thunks/rideControls';
import {
  listUnlabelledControls,
  pressButton,
  renderApp,
} from './support/renderApp';
import {
  createSignedInPhone,
  createTestPhone,
  EMAIL,
} from './support/testPhone';
import { ROW_TRACK, serveRoute, SQUARE_TRACK } from './support/tracks';

const logToConsole = jest.fn();

beforeEach(() => {
  logToConsole.mockClear();
  for (const method of ['log', 'warn', 'error']) {
    jest.spyOn(console, method).mockImplementation(logToConsole);
  }
});

afterEach(() => expect(logToConsole).not.toHaveBeenCalled());

function serveImportData({ backend }) {
  const job = buildImportJob({
    kind: 'zip',
    state: 'done',
    fileName: 'export.zip',
    skippedCounts: { corrupt: 1 },
    skippedFiles: [{ fileName: 'damaged.fit', reason: 'corrupt' }],
  });
  const bodiesByRoute = {
    'GET /imports': { jobs: [job] },
    'GET /imports/:id': job,
    'GET /connections': { availablePlatforms: ['strava'], connections: [] },
  };
  for (const [route, body] of Object.entries(bodiesByRoute)) {
    backend.interceptRequests(() => Response.json(body), { route });
  }
}

it('shows the square after sign-in, a ride and Save', async () => {
  const phone = await createTestPhone();
  await renderApp(phone);
  fireEvent.changeText(screen.getByLabelText('E-mail address'), EMAIL);
  await pressButton(phone, 'Send me a sign-in link');
  const token = phone.backend.getLinkToken(EMAIL);
  await act(() => phone.openLink(`${APP_LINKS.signIn}#token=${token}`));
  await pressButton(phone, 'Record a ride');
  await pressButton(phone, 'Start');
  await act(() => phone.playPoints(SQUARE_TRACK));
  await pressButton(phone, 'Stop');
  await pressButton(phone, 'Finish ride');
  await pressButton(phone, 'Save ride');
  expect(screen.getByLabelText('Square: 2×2')).toBeOnTheScreen();
});

describe('every control has a role and a name', () => {
  function expectLabelledScreen(expectedText) {
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(listUnlabelledControls()).toEqual([]);
  }

  it('on SignIn', async () => {
    await renderApp(await createTestPhone());
    expectLabelledScreen('Send me a sign-in link');
  });

  it('on a failed Startup', async () => {
    const phone = await createTestPhone(({ tokenStorage }) =>
      jest
        .spyOn(tokenStorage, 'getToken')
        .mockRejectedValue(new Error('read failed'))
    );
    await renderApp(phone);
    expectLabelledScreen('Quadrello couldn’t start');
  });

  it('on RideSummary', async () => {
    const phone = await createSignedInPhone();
    await phone.startRide(ROW_TRACK);
    await phone.dispatchAction(stopRide());
    await renderApp(phone);
    expectLabelledScreen('Save ride');
  });

  it.each([
    ['Map', [], 'Record a ride'],
    ['Record', ['Record a ride', 'Start'], 'Pause'],
    ['History', ['History'], 'June 2026'],
    ['RideDetail', ['History', /Morning ride/], 'Delete ride'],
    ['Routes', ['Routes'], 'East and north'],
    ['RouteFollow', ['Routes', /^East and north/, 'Start'], /to go/],
    ['Import', ['Import'], 'export.zip'],
    ['ImportJob', ['Import', /export\.zip/], 'damaged.fit'],
    ['Connection', ['Import', /Strava/], 'Connect with Strava'],
    ['Progress', [/to a 2×2/], 'Your square'],
    ['TileExport', [/to a 2×2/, 'Export tiles'], 'Share file'],
    ['Settings', ['Settings'], 'Health and privacy'],
    ['Goal', ['Settings', /Goal/], 'Save goal'],
    ['Language', ['Settings', /Language/], 'Same as phone'],
    ['Units', ['Settings', /Units/], 'Miles'],
    ['Appearance', ['Settings', /Appearance/], 'Dark'],
    ['Feedback', ['Settings', /Report/], 'Attach the app log'],
    ['FeedbackLog', ['Settings', /Report/, 'Read the log'], 'App log'],
    ['Privacy', ['Settings', 'Privacy'], 'Read the full policy'],
    ['DeleteAccount', ['Settings', 'Delete account'], 'Delete my account'],
  ])('on %s', async (_screenName, buttonNames, expectedText) => {
    const phone = await createSignedInPhone();
    serveRoute(phone);
    serveImportData(phone);
    await phone.recordRide(ROW_TRACK);
    await renderApp(phone);
    for (const name of buttonNames) {
      await pressButton(phone, name);
    }
    expectLabelledScreen(expectedText);
  });
});
