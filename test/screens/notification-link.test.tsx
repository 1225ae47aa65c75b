import { screen } from '@testing-library/react-native';

import { createStores } from '../../src/stores/create-stores';
import { createFakeServices } from '../fakes/fake-services';
import { createImageInfo, createVideoInfo } from '../fakes/media-fixtures';
import { launchTestApp } from '../test-app';
import { pressButton, renderApp, runAndRender } from './render-app';

let app;
let linkUrl;
beforeEach(async () => {
  app = await launchTestApp();
  await app.runExport('photo', createImageInfo());
  [{ linkUrl }] = app.services.backgroundTask.beginTask.mock.lastCall;
  jest.spyOn(jest.requireMock('expo-linking'), 'addEventListener');
});

const getResultHeading = () => screen.getByRole('heading', { name: 'Your photo is ready' });

function tapNotification() {
  const [, handleUrl] = jest.requireMock('expo-linking').addEventListener.mock.lastCall;
  return runAndRender(() => handleUrl({ url: linkUrl }));
}

/** Renders before the stored data has loaded, as a phone does. Resolves with `finishLaunch`. */
async function beginColdStart(launchUrl) {
  jest.spyOn(jest.requireMock('expo-linking'), 'getLinkingURL').mockReturnValue(launchUrl);
  const services = createFakeServices(app.services);
  const stores = createStores(services);
  // Without an `initialUrl`, the router reads `getLinkingURL`.
  await renderApp({ services, stores }, null);
  return () => runAndRender(() => stores.launch.launchApp());
}

async function launchWithLink() {
  const finishLaunch = await beginColdStart(linkUrl);
  await finishLaunch();
}

async function tapDuringLaunch() {
  const finishLaunch = await beginColdStart(null);
  await tapNotification();
  await finishLaunch();
}

async function tapOnHome() {
  await renderApp(app);
  await tapNotification();
}

async function tapTwice() {
  await tapOnHome();
  await tapNotification();
}

describe.each([
  ['launches the app', launchWithLink],
  ['arrives during the launch', tapDuringLaunch],
  ['arrives on Home', tapOnHome],
  ['arrives twice', tapTwice],
])('a link that %s', (_description, openLink) => {
  it('opens the job', async () => {
    await openLink();

    expect(getResultHeading()).toBeOnTheScreen();
  });

  it('leaves Home under the job', async () => {
    await openLink();

    await pressButton('Close');

    expect(screen.getByText('What are you posting?')).toBeOnTheScreen();
  });
});

describe('a link that arrives in the editor', () => {
  beforeEach(async () => {
    app.services.mediaPicker.setNextFile(createVideoInfo());
    await renderApp(app);
    await pressButton('Status Clips');
  });

  it('leaves the editor under the job', async () => {
    await tapNotification();

    await pressButton('Close');

    expect(screen.getByRole('button', { name: 'Export' })).toBeOnTheScreen();
  });

  it('hides an open sheet', async () => {
    await pressButton('For Any app');

    await tapNotification();

    expect(screen.queryByText('Where is it going?', { includeHiddenElements: true })).toBeNull();
  });
});
