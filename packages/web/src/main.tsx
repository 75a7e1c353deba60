// Entry of the website: sets up theme and language, then renders the app.

import '@fontsource/inter/400.css';
import '@fontsource/inter/500.css';
import '@fontsource/inter/600.css';
import '@fontsource/inter/700.css';
import './theme/global.css';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { z } from 'zod';
import App from './App';
import { initializeI18n } from './i18n';
import { applyColorVariables } from './theme/colorVariables';

// The Content-Security-Policy forbids the `new Function` of zod's compiler.
z.config({ jitless: true });

applyColorVariables();
await initializeI18n();

const rootElement = document.getElementById('root');
if (!rootElement) {
  throw new Error('index.html has no element with id "root"');
}
createRoot(rootElement).render(
  <StrictMode>
    <App />
  </StrictMode>
);
