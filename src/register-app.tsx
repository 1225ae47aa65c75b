import { registerRootComponent } from 'expo';

import { Routes } from './routes';
import type { Services } from './services/services';
import { ServicesContext } from './services/services-context';
import { createStores } from './stores/create-stores';
import { StoresContext } from './stores/stores-context';

/** Launches the app on `services` and registers its root component. */
export function registerApp(services: Services): void {
  const stores = createStores(services);
  stores.launch.launchApp().catch((error: unknown) => services.logError('launchApp failed', error));

  registerRootComponent(() => (
    <ServicesContext value={services}>
      <StoresContext value={stores}>
        <Routes />
      </StoresContext>
    </ServicesContext>
  ));
}
