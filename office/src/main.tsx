import './styles.css';
import { logo, toImageUrl } from '@frostlane/core/art';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { Provider } from 'react-redux';
import { RouterProvider } from 'react-router/dom';
import { router } from './routes';
import { store } from './store/store';

document.querySelector('link[rel=icon]')?.setAttribute('href', toImageUrl(logo));

createRoot(document.getElementById('root') as HTMLElement).render(
  <StrictMode>
    <Provider store={store}>
      <RouterProvider router={router} />
    </Provider>
  </StrictMode>,
);
