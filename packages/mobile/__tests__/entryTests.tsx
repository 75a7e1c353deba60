// The tests of the real phone entry that apply to both platforms.

import './nativeLibraryMocks';
import notifee from '@notifee/react-native';
import { render, screen, waitFor } from '@testing-library/react-native';
import { AppRegistry, Linking } from 'react-native';
import Geolocation from 'react-native-geolocation-service';

jest.useFakeTimers();

const SIGN_IN_TOKEN = 'a'.repeat(43);

export function defineEntryTests() {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  globalThis.fetch = jest
    .fn()
    .mockRejectedValue(new TypeError('Network request failed'));
  Linking.getInitialURL.mockResolvedValue(
    `quadrello://sign-in#token=${SIGN_IN_TOKEN}`
  );
  // Loaded outside a hook, whose timeout would include the cold transform.
  jest.requireActual('../index');

  beforeAll(() => waitFor(() => expect(fetch).toHaveBeenCalled()));

  it('sends the token of the launch link to SERVER_URL', () => {
    expect(fetch).toHaveBeenCalledWith(
      'https://quadrello.example/api/auth/verify',
      expect.objectContaining({
        body: JSON.stringify({ token: SIGN_IN_TOKEN }),
      })
    );
  });

  it("registers Notifee's background tasks", () => {
    expect(notifee.registerForegroundService).toHaveBeenCalled();
    expect(notifee.onBackgroundEvent).toHaveBeenCalled();
  });

  it('reads no location at launch', () => {
    expect(Geolocation.watchPosition).not.toHaveBeenCalled();
  });

  it('registers the app under the name that the native projects start', () => {
    expect(registerComponent).toHaveBeenCalledWith(
      'Quadrello',
      expect.any(Function)
    );
  });

  it('renders the sign-in screen', async () => {
    const [, getRoot] = registerComponent.mock.lastCall;
    const Root = getRoot();

    render(<Root />);

    expect(await screen.findByText('Send me a sign-in link')).toBeOnTheScreen();
  });
}
