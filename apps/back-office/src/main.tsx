import './ui/global.css';
import { MantineProvider } from '@mantine/core';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { createBrowserRouter } from 'react-router';
import { RouterProvider } from 'react-router/dom';
import { initializeI18n } from './locales/i18n';
import { routes } from './shell/routes';
import { resolveCssVariables, theme } from './ui/theme';

const container = document.getElementById('root');
if (!container) throw new Error('index.html has no element with the id "root".');

initializeI18n();
const router = createBrowserRouter(routes, { basename: import.meta.env.BASE_URL });

createRoot(container).render(
  <StrictMode>
    <MantineProvider
      theme={theme}
      cssVariablesResolver={resolveCssVariables}
      defaultColorScheme="auto"
    >
      <RouterProvider router={router} />
    </MantineProvider>
  </StrictMode>,
);
