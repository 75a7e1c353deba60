// Entry of the phone page: renders the unchanged App with stand-in services.

import '../fonts.css';
import './phone.css';
import App from '@quadrello/mobile/App';
import { createAppStore } from '@quadrello/mobile/src/store';
import { createRoot } from 'react-dom/client';
import { getRootElement } from '../rootElement';
import { decodeLaunchOptions } from './launchOptions';
import { Phone } from './phone';
import PhoneScreen from './PhoneScreen';
import { PhoneStorage } from './phoneStorage';
import { createPreviewServices } from './services';
import { emulateTextScale } from './textScale';

const {
  isNewInstall,
  launchUrl,
  settings = {},
} = decodeLaunchOptions(location.search);
// A reload must not apply the launch options again.
history.replaceState(null, '', location.pathname);

const storage = await PhoneStorage.load();
if (isNewInstall) {
  storage.clear();
}
// Text measurement and the map's labels need the fonts from the first frame.
await Promise.all([...document.fonts].map(font => font.load()));

const phone = new Phone(storage, settings);
phone.device.deepLinks.initialUrl = launchUrl ?? null;
emulateTextScale(phone.settings.textScale);

const services = createPreviewServices(phone);
const store = createAppStore(services);
// The system bars follow the app's appearance setting, as StatusBar does.
store.subscribe(() => {
  document.body.dataset.appearance = store.getState().preferences.appearance;
});
createRoot(getRootElement()).render(
  <PhoneScreen phone={phone}>
    <App services={services} store={store} />
  </PhoneScreen>
);
window.phone = phone;
