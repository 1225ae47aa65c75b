import { screen, userEvent } from '@testing-library/react-native';

import { createStores } from '../../src/stores/create-stores';
import { createFakeServices } from '../fakes/fake-services';
import { launchTestApp } from '../test-app';
import { renderApp } from './render-app';

async function renderAfterDatabaseFailure() {
  const services = createFakeServices();
  jest.spyOn(services.database, 'executeSql').mockRejectedValueOnce(new Error('disk I/O error'));
  const stores = createStores(services);
  await Promise.allSettled([stores.launch.launchApp()]);
  await renderApp({ services, stores });
}

it('offers no action until launch recovery has finished', async () => {
  const services = createFakeServices();

  await renderApp({ services, stores: createStores(services) });

  expect(screen.queryAllByRole('button')).toEqual([]);
});

describe('database failure at launch', () => {
  it('says that the app cannot start', async () => {
    await renderAfterDatabaseFailure();

    expect(screen.getByText("Clearpost can't start")).toBeOnTheScreen();
  });

  it('opens Home when Retry succeeds', async () => {
    await renderAfterDatabaseFailure();

    await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(await screen.findByText('What are you posting?')).toBeOnTheScreen();
  });
});

describe('unknown route', () => {
  it('offers a way to Home', async () => {
    await renderApp(await launchTestApp(), '/unknown');

    await userEvent.press(screen.getByRole('button', { name: 'Go to Home' }));

    expect(screen).toHavePathname('/');
  });
});
