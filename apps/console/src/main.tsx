import './theme/styles';
import './i18n/setup';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { Provider } from 'react-redux';
import { createBrowserRouter } from 'react-router';
import { RouterProvider } from 'react-router/dom';
import { resumeSession } from './redux/signIn';
import { store } from './redux/store';
import { routes } from './routes';

// Knowing who is there, and their organization, lets the first render be the page itself.
void resumeSession().then(() =>
  createRoot(document.getElementById('root')!).render(
    <StrictMode>
      <Provider store={store}>
        <RouterProvider router={createBrowserRouter(routes, { basename: import.meta.env.BASE_URL })} />
      </Provider>
    </StrictMode>,
  ),
);
