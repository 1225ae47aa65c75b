import { fireEvent, screen, within } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { openResult, openResultWithoutFiles } from './job-driver';
import { createDeferred } from '../../fakes/deferred';
import {
  createImageInfo,
  createRemuxableVideoInfo,
  createVideoInfo,
} from '../../fakes/media-fixtures';
import { launchTestApp } from '../../test-app';
import { pressButton, renderApp } from '../render-app';

describe('clips', () => {
  it('sums up their length and size', async () => {
    await openResult('clips');

    expect(screen.getByText('3:10 · 184 MB · location removed')).toBeOnTheScreen();
  });

  it.each(['original', 'blur'])('lists them in order with frame %s', async (frame) => {
    await openResult('clips', { options: { frame } });

    const names = screen.getAllByText(/^clip-/).map((text) => text.props.children);
    expect(names).toEqual(['clip-01', 'clip-02', 'clip-03', 'clip-04']);
  });

  it("shows a clip's duration, size and resolution", async () => {
    await openResult('clips');

    const card = within(screen.getByTestId('clip-card-4'));
    expect(card.getByText('0:10')).toBeOnTheScreen();
    expect(card.getByText('9.7 MB · 1920 × 1080')).toBeOnTheScreen();
  });

  it('grows portrait cards to the free height', async () => {
    await openResult('clips', { options: { frame: 'blur' } });

    const layout = { width: 390, height: 624 };
    fireEvent(screen.getByTestId('measured-area'), 'layout', { nativeEvent: { layout } });

    expect(screen.getByRole('button', { name: /^Play clip 1/ })).toHaveStyle({
      width: 303,
      height: 540,
    });
  });

  it('renders only the first cards of 200', async () => {
    await openResult('clips', { media: createVideoInfo({ durationMs: 12_000_000 }) });

    expect(screen.getByRole('heading', { name: '200 clips are ready' })).toBeOnTheScreen();
    expect(screen.getAllByText(/^clip-/)).toHaveLength(4);
  });

  it('scrolls to the next clip after one is posted', async () => {
    await openResult('clips');
    const list = screen.UNSAFE_getByType(FlatList);
    const scrollToOffset = jest.spyOn(list.instance, 'scrollToOffset');

    await pressButton('Post clip 1 of 4');

    const { offset } = list.props.getItemLayout(null, 1);
    expect(scrollToOffset).toHaveBeenLastCalledWith({ offset, animated: true });
  });
});

describe('single output', () => {
  it.each([
    ['full', ['Size: 229\u{A0}MB', 'Length: 3:10', 'Resolution: 1920 × 1080']],
    ['photo', ['Size: 3.1\u{A0}MB', 'Resolution: 3840 × 2560']],
    ['photoVideo', ['Size: 9.5\u{A0}MB', 'Length: 0:10', 'Resolution: 1620 × 1080']],
  ])('shows the figures of mode %s', async (mode, expectedLabels) => {
    await openResult(mode);

    const labels = screen
      .getAllByLabelText(/^(Size|Length|Resolution):/)
      .map((stat) => stat.props['aria-label']);
    expect(labels).toEqual(expectedLabels);
  });

  it('uses this layout for one clip', async () => {
    await openResult('clips', { options: { trimEndMs: 20_000 } });

    expect(screen.getByRole('button', { name: 'Save to gallery' })).toBeOnTheScreen();
  });

  it('says how much smaller the file is', async () => {
    await openResult('full', { options: { quality: 16 } });

    expect(screen.getByText('95% smaller · location removed')).toBeOnTheScreen();
  });

  it.each([
    ['a file of the same size', 'full', createRemuxableVideoInfo()],
    ['a larger file', 'photo', createImageInfo({ sizeBytes: 1_000_000 })],
    ["a photo's video", 'photoVideo', createImageInfo({ sizeBytes: 50_000_000 })],
  ])('does not call %s smaller', async (_title, mode, media) => {
    await openResult(mode, { media });

    expect(screen.getByText('Location removed')).toBeOnTheScreen();
  });
});

describe('notes', () => {
  it.each([
    [60_000, 0],
    [60_999, 1],
    [61_000, 0],
  ])(
    'has, for %i ms in 60 s clips, %i notes of a dropped remainder',
    async (trimEndMs, expectedCount) => {
      await openResult('clips', { options: { trimEndMs } });

      expect(screen.queryAllByText('Under 1 second was left off the end.')).toHaveLength(
        expectedCount,
      );
    },
  );

  it("warns when an output misses its target app's limits", async () => {
    const app = await launchTestApp();
    app.services.transcoder.alterOutput = (output) => ({ ...output, sizeBytes: 90_000_000 });

    await openResult('full', { app, options: { targetApp: 'signal' } });

    expect(screen.getByText('Signal may compress this video.')).toBeOnTheScreen();
  });

  it('marks a clip whose file is missing, and offers no action on it', async () => {
    await openResultWithoutFiles('clips', [2]);

    const card = within(screen.getByTestId('clip-card-2'));
    expect(card.getByText('File missing')).toBeOnTheScreen();
    expect(card.queryAllByRole('button')).toEqual([]);
  });

  it('offers Pick again when every file is missing', async () => {
    await openResultWithoutFiles('full', [1]);

    expect(screen.getByRole('heading', { name: 'This video is missing' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Pick again' })).toBeOnTheScreen();
  });
});

describe('tip', () => {
  it.each([
    ['any', 60_000, 'The receiving app may compress again.'],
    ['whatsapp', 60_000, 'WhatsApp may compress again.'],
    ['telegram', 60_000, 'In Telegram, choose the top quality.'],
    ['signal', 553_000, 'In Signal, send it as it is.'],
    ['signal', 554_000, 'Signal cuts a chat video off at 9:13.'],
  ])('fits target app %s at %i ms', async (targetApp, durationMs, expectedText) => {
    await openResult('full', { media: createVideoInfo({ durationMs }), options: { targetApp } });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('fits a photo', async () => {
    await openResult('photo');

    expect(screen.getByText(/send the photo as a document/)).toBeOnTheScreen();
  });

  it('stays dismissed after a relaunch', async () => {
    const app = await openResult('photo');
    await pressButton('Dismiss tip');
    screen.unmount();

    await renderApp(await app.relaunchApp(), `/jobs/${app.job.id}`);

    expect(screen.getByRole('heading', { name: 'Your photo is ready' })).toBeOnTheScreen();
    expect(screen.queryByText(/may compress again/)).not.toBeOnTheScreen();
  });
});

describe('deleting', () => {
  it('removes the files after confirmation and closes the screen', async () => {
    const { services } = await openResult('clips');
    await pressButton('Delete export');

    await pressButton('Delete');

    expect(services.fileStorage.listFilePaths()).toEqual([]);
    expect(screen).toHavePathname('/');
  });

  it('keeps the job on Keep', async () => {
    const { stores } = await openResult('photo');
    await pressButton('Delete export');

    await pressButton('Keep');

    expect(stores.history.state.jobCount).toBe(1);
  });

  it('stays on Result until the screen closes', async () => {
    const { stores } = await openResult('photo');
    jest.spyOn(stores.history, 'reloadEntry').mockReturnValue(createDeferred().promise);
    await pressButton('Delete export');

    await pressButton('Delete');

    expect(screen.getByRole('heading', { name: 'Your photo is ready' })).toBeOnTheScreen();
  });
});

describe('loading', () => {
  it('says that a deleted job is not here', async () => {
    await renderApp(await launchTestApp(), '/jobs/deleted');

    expect(screen.getByText("This isn't here")).toBeOnTheScreen();
  });

  it('recovers from a failed load on Retry', async () => {
    const firstApp = await launchTestApp();
    const { job } = await firstApp.runExport('photo', createImageInfo());
    const app = await firstApp.relaunchApp();
    jest
      .spyOn(app.services.fileStorage, 'listDirectory')
      .mockRejectedValueOnce(new Error('I/O error'));
    await renderApp(app, `/jobs/${job.id}`);

    await pressButton('Retry');

    expect(screen.getByRole('heading', { name: 'Your photo is ready' })).toBeOnTheScreen();
  });
});
