// Renders the real App on React Native's components, on a test phone.

import {
  act,
  fireEvent,
  isHiddenFromAccessibility,
  render,
  screen,
  within,
} from '@testing-library/react-native';
import {
  configureReanimatedLogger,
  ReanimatedLogLevel,
} from 'react-native-reanimated';
import App from '../../../App';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);

// Reanimated warns about the dependency arrays in the bottom sheet's hooks.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

const CONTROL_ROLES = /^(button|link|radio|switch)$/;

export async function renderApp(phone) {
  render(<App services={phone.services} store={phone.store} />);
  await act(() => phone.waitUntilIdle());
}

export async function pressButton(phone, name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await act(() => phone.waitUntilIdle());
}

/** Pressable passes `onClick` to its host view. */
function isControl({ type, props }) {
  return (
    type === 'TextInput' ||
    type === 'RCTSwitch' ||
    (type === 'View' && props.onClick !== undefined)
  );
}

/** Returns the visible text of each control that lacks a role or a name. */
export function listUnlabelledControls() {
  const labelledControls = new Set([
    ...screen.queryAllByRole(CONTROL_ROLES, { name: /\S/ }),
    ...screen
      .queryAllByLabelText(/\S/)
      .filter(element => element.type === 'TextInput'),
  ]);
  return screen.root
    .findAll(element => isControl(element) && !labelledControls.has(element))
    .filter(control => !isHiddenFromAccessibility(control))
    .map(control =>
      within(control)
        .queryAllByText(/\S/)
        .map(text => text.props.children)
    );
}
