import { createSignedInPhone } from '../../__tests__/support/testPhone';
import { selectFormats } from '../selectors/settings';
import { changeLanguage } from '../thunks/account';

let phone;

beforeEach(async () => {
  phone = await createSignedInPhone();
});

it("follows the device's language by default", async () => {
  await phone.launchApp(
    device =>
      (device.deviceLocale.settings = {
        ...device.deviceLocale.settings,
        languageTags: ['pl-PL'],
      })
  );
  expect(phone.services.i18n.resolvedLanguage).toBe('pl');
});

it('keeps a chosen language across a restart', async () => {
  await phone.dispatchAction(changeLanguage('cs'));
  await phone.launchApp();
  expect(phone.services.i18n.resolvedLanguage).toBe('cs');
});

it("formats a count in a sentence for the device's region", async () => {
  await phone.launchApp(
    device => (device.deviceLocale.settings.languageTags = ['de-CH'])
  );
  expect(phone.services.i18n.t('tiles.count', { count: 12_345 })).toContain(
    selectFormats(phone.state).formatCount(12_345)
  );
});

it("uses Portugal's number format for Portuguese without a region", async () => {
  await phone.dispatchAction(changeLanguage('pt'));
  expect(selectFormats(phone.state).formatCount(12_345)).toBe('12\u00A0345');
});
