import { screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';

import { openEditor, selectOption } from './editor-driver';
import { createDeferred } from '../../fakes/deferred';
import { createImageInfo, createVideoInfo } from '../../fakes/media-fixtures';
import { launchTestApp } from '../../test-app';
import { doubleTapButton, pressButton, renderApp, runAndRender } from '../render-app';

const getPreview = () => screen.getByRole('img', { name: /^Preview/ });

describe('Export', () => {
  it('opens the job', async () => {
    await openEditor('clips', createVideoInfo());

    await pressButton('Export');

    expect(screen).toHavePathname('/jobs/id-0001');
  });

  it('replaces the editor, so that Back from the job reaches Home', async () => {
    await openEditor('clips', createVideoInfo());
    await pressButton('Export');

    await runAndRender(() => router.back());

    expect(screen).toHavePathname('/');
  });

  it('creates the job with the selected options', async () => {
    const { stores } = await openEditor('clips', createVideoInfo());
    await selectOption('90 s');
    await selectOption('Black bars');
    await userEvent.press(screen.getByRole('switch', { name: 'Keep sound' }));

    await pressButton('Export');

    const { job } = stores.jobDetails.state.detailsById['id-0001'];
    expect(job).toMatchObject({ clipLengthS: 90, frame: 'bars', isMuted: true });
  });

  it('starts one job for a double tap', async () => {
    const { services } = await openEditor('photo', createImageInfo());

    await doubleTapButton('Export');

    expect(services.transcoder.startedJobs).toHaveLength(1);
    expect(services.logError).not.toHaveBeenCalled();
  });

  it('stays in the editor and says so when the job cannot be stored', async () => {
    const { stores } = await openEditor('photo', createImageInfo());
    jest.spyOn(stores.queue, 'enqueueJob').mockRejectedValueOnce(new Error('disk I/O error'));

    await pressButton('Export');

    expect(screen.getByText("The export couldn't start. Try again.")).toBeOnTheScreen();
    expect(screen).toHavePathname('/editor/id-0001');
  });

  it('does not replace Home when the user goes back before the job is queued', async () => {
    const { stores } = await openEditor('photo', createImageInfo());
    const enqueueCall = createDeferred();
    jest.spyOn(stores.queue, 'enqueueJob').mockReturnValueOnce(enqueueCall.promise);
    await pressButton('Export');
    await pressButton('Back');

    await runAndRender(() => enqueueCall.resolve());

    expect(screen).toHavePathname('/');
  });

  it('deletes the previews', async () => {
    const { services } = await openEditor('clips', createVideoInfo());

    await pressButton('Export');

    expect(await services.fileStorage.listDirectory('file:///app/previews/')).toEqual([]);
  });
});

describe('abandoning the editor', () => {
  it('leaves no file after Back', async () => {
    const { services } = await openEditor('clips', createVideoInfo());

    await pressButton('Back');

    expect(services.fileStorage.listFilePaths()).toEqual([]);
  });

  it('leaves no file when Android destroys the activity', async () => {
    const { services } = await openEditor('clips', createVideoInfo());

    await runAndRender(() => screen.unmount());

    expect(services.fileStorage.listFilePaths()).toEqual([]);
  });

  it('says that a closed session is gone', async () => {
    await renderApp(await launchTestApp(), '/editor/id-0001');

    expect(screen.getByText("This isn't here")).toBeOnTheScreen();
  });
});

describe('low storage', () => {
  const openWithLowStorage = () =>
    openEditor('clips', createVideoInfo(), {}, ({ fileStorage }) => {
      fileStorage.availableBytes = 100 * 1_048_576;
    });

  it('says how much to free up', async () => {
    await openWithLowStorage();

    expect(screen.getByText('Not enough storage. Free up 268 MB to export.')).toBeOnTheScreen();
  });

  it('measures again when the app returns to the foreground', async () => {
    const { services } = await openWithLowStorage();
    await runAndRender(() => services.appState.setIsInForeground(false));
    services.fileStorage.availableBytes = 1_000_000_000;

    await runAndRender(() => services.appState.setIsInForeground(true));

    expect(screen.queryByText(/Not enough storage/)).not.toBeOnTheScreen();
  });
});

describe('frame', () => {
  it.each([
    ['landscape', { width: 1920, height: 1080 }, { width: 270, height: 151.875 }],
    ['portrait', { width: 1080, height: 1920 }, { width: 180, height: 320 }],
    ['square', { width: 720, height: 720 }, { width: 270, height: 270 }],
  ])('shows an Original %s source at its own shape', async (_shape, sourceSize, expectedSize) => {
    await openEditor('full', createVideoInfo(sourceSize));

    expect(getPreview()).toHaveStyle(expectedSize);
  });

  it.each(['Blurred fill', 'Black bars'])('shows %s on a 9:16 canvas', async (frameName) => {
    await openEditor('full', createVideoInfo());

    await selectOption(frameName);

    expect(getPreview()).toHaveStyle({ width: 180, height: 320 });
  });

  it('dims the blurred fill to 75%', async () => {
    await openEditor('full', createVideoInfo(), { frame: 'blur' });

    expect(screen.getByTestId('blurred-fill')).toHaveStyle({ opacity: 0.75 });
  });

  it('marks the selected frame', async () => {
    await openEditor('photo', createImageInfo());

    await selectOption('Black bars');

    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Black bars');
  });

  it('plays a haptic effect on selection', async () => {
    const { services } = await openEditor('photo', createImageInfo());

    await selectOption('Black bars');

    expect(services.haptics.playEffect.mock.calls).toEqual([['selection']]);
  });
});

describe('target app', () => {
  it.each([
    ['clips', createVideoInfo()],
    ['full', createVideoInfo()],
    ['photoVideo', createImageInfo()],
  ])('lowers the resolution in mode %s', async (mode, media) => {
    await openEditor(mode, media, { frame: 'blur' });

    await pressButton('For Any app');
    await selectOption(/WhatsApp/);

    expect(screen.getByText(/^720 × 1280/)).toBeOnTheScreen();
  });

  it('names the selected app on its button', async () => {
    await openEditor('clips', createVideoInfo(), { targetApp: 'telegram' });

    expect(screen.getByRole('button', { name: 'For Telegram chat' })).toBeOnTheScreen();
  });
});
