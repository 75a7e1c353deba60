// Entry of the preview page: the phone in its frame, beside the control panel.

import '../fonts.css';
import './layout.css';
import './controls/controls.css';
import { DARK_COLORS, LIGHT_COLORS, type ColorTokens } from '@quadrello/shared';
import { createRoot } from 'react-dom/client';
import { getRootElement } from '../rootElement';
import PreviewPage from './PreviewPage';

for (const name of Object.keys(LIGHT_COLORS) as (keyof ColorTokens)[]) {
  document.documentElement.style.setProperty(
    `--${name}`,
    `light-dark(${LIGHT_COLORS[name]}, ${DARK_COLORS[name]})`
  );
}

createRoot(getRootElement()).render(<PreviewPage />);
