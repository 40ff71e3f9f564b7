import type { ComponentType } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Provider as StoreProvider } from 'react-redux';
import { ServicesContext } from './hooks/useServices';
import { createI18n } from './i18n/createI18n';
import type { Device } from './infrastructure/device';
import { ClockProvider } from './shell/ClockProvider';
import { forgetDownloadsOfLostBooklets } from './shell/forgetDownloads';
import { Shell } from './shell/Shell';
import { Engine } from './sync/engine';

/** The whole app, on the device that it is handed. */
export function createApp(device: Device): ComponentType {
  const engine = new Engine(device.apiUrl, device);
  const services = { device, engine };
  const { i18n, restored } = createI18n(device.storage);
  // Opened here and not by a screen, since the system runs the background task without mounting any.
  const opened = restored.then(() => engine.open());
  device.syncInBackground(() => opened.then(() => engine.account?.sync.now() ?? true));
  forgetDownloadsOfLostBooklets(engine.store, device.downloads);

  return function App() {
    return (
      <ServicesContext value={services}>
        <StoreProvider store={engine.store}>
          <I18nextProvider i18n={i18n}>
            <ClockProvider>
              <Shell />
            </ClockProvider>
          </I18nextProvider>
        </StoreProvider>
      </ServicesContext>
    );
  };
}
