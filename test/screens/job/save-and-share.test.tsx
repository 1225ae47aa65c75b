import { screen, within } from '@testing-library/react-native';

import { openResult, openResultWithoutFiles } from './job-driver';
import { createDeferred } from '../../fakes/deferred';
import { createVideoInfo } from '../../fakes/media-fixtures';
import { doubleTapButton, pressButton, renderApp } from '../render-app';

const CLIP_FILE_NAMES = ['clip-01.mp4', 'clip-02.mp4', 'clip-03.mp4', 'clip-04.mp4'];

describe('ordered posting', () => {
  async function postBothClips() {
    await openResult('clips', { options: { trimEndMs: 120_000 } });
    await pressButton('Post clip 1 of 2');
    await pressButton('Post clip 2 of 2');
  }

  it('shares the next clip', async () => {
    const { services, outputs } = await openResult('clips');

    await pressButton('Post clip 1 of 4');

    expect(services.shareSheet.shareFile.mock.calls).toEqual([[outputs[0].fileUri, 'video/mp4']]);
  });

  it('moves the Next badge to the following clip', async () => {
    await openResult('clips');

    await pressButton('Post clip 1 of 4');

    expect(within(screen.getByTestId('clip-card-2')).getByText('Next')).toBeOnTheScreen();
  });

  it('skips no clip on a double tap', async () => {
    await openResult('clips');

    await doubleTapButton('Post clip 1 of 4');

    expect(screen.getByRole('button', { name: 'Post clip 2 of 4' })).toBeOnTheScreen();
  });

  it('keeps its index across a relaunch', async () => {
    const app = await openResult('clips');
    await pressButton('Post clip 1 of 4');
    screen.unmount();

    await renderApp(await app.relaunchApp(), `/jobs/${app.job.id}`);

    expect(screen.getByRole('button', { name: 'Post clip 2 of 4' })).toBeOnTheScreen();
  });

  it('keeps its index when another clip is shared', async () => {
    await openResult('clips');

    await pressButton('Share clip 3');

    expect(screen.getByRole('button', { name: 'Post clip 1 of 4' })).toBeOnTheScreen();
  });

  it('keeps its index and says so when the share sheet fails', async () => {
    const { services } = await openResult('clips');
    services.shareSheet.shareFile.mockRejectedValueOnce(new Error('no activity'));

    await pressButton('Post clip 1 of 4');

    expect(screen.getByText("The share sheet didn't open. Try again.")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Post clip 1 of 4' })).toBeOnTheScreen();
  });

  it('passes over a clip whose file is missing', async () => {
    await openResultWithoutFiles('clips', [1, 3]);

    await pressButton('Post clip 2 of 4');

    expect(screen.getByRole('button', { name: 'Post clip 4 of 4' })).toBeOnTheScreen();
  });

  it('offers Done after the last clip', async () => {
    await postBothClips();

    await pressButton('Done');

    expect(screen).toHavePathname('/');
  });

  it('offers Start over after the last clip', async () => {
    await postBothClips();

    await pressButton('Start over');

    expect(screen.getByRole('button', { name: 'Post clip 1 of 2' })).toBeOnTheScreen();
  });

  it('never claims that a clip was shared', async () => {
    await postBothClips();

    expect(screen.queryByText(/shared|posted/i)).not.toBeOnTheScreen();
  });
});

describe('sharing', () => {
  it('sends all clips in order in one share sheet', async () => {
    const { services, outputs } = await openResult('clips');

    await pressButton('Share all');

    const fileUris = outputs.map((output) => output.fileUri);
    expect(services.shareSheet.shareFiles.mock.calls).toEqual([[fileUris, 'video/mp4']]);
  });

  it.each([
    [30, 1],
    [31, 0],
  ])('has, for %i clips, %i Share all buttons', async (clipCount, expectedCount) => {
    await openResult('clips', { media: createVideoInfo({ durationMs: clipCount * 60_000 }) });

    expect(screen.queryAllByRole('button', { name: 'Share all' })).toHaveLength(expectedCount);
  });

  it('shares a photo as a JPEG', async () => {
    const { services, outputs } = await openResult('photo');

    await pressButton('Share');

    expect(services.shareSheet.shareFile).toHaveBeenCalledWith(outputs[0].fileUri, 'image/jpeg');
  });
});

describe('saving', () => {
  async function failOnThirdClip() {
    const { gallery } = (await openResult('clips')).services;
    const saveFile = gallery.saveFile.getMockImplementation();
    gallery.saveFile
      .mockImplementationOnce(saveFile)
      .mockImplementationOnce(saveFile)
      .mockRejectedValueOnce(new Error('disk full'));
    await pressButton('Save all');
    return gallery;
  }

  it('saves all clips in order', async () => {
    const { services } = await openResult('clips');

    await pressButton('Save all');

    expect(services.gallery.fileNames).toEqual(CLIP_FILE_NAMES);
    expect(screen.getByText('4 clips saved to your gallery')).toBeOnTheScreen();
  });

  it('marks only the saved clip', async () => {
    await openResult('clips');

    await pressButton('Save clip 2 to gallery');

    expect(screen.getByRole('button', { name: /saved$/ })).toHaveAccessibleName('Clip 2 saved');
  });

  it('shows that it is busy', async () => {
    const { services } = await openResult('full');
    services.gallery.saveFile.mockReturnValueOnce(createDeferred().promise);

    await pressButton('Save to gallery');

    expect(screen.getByRole('button', { name: 'Saving…' })).toBeBusy();
  });

  it('makes one copy on a double tap', async () => {
    const { services } = await openResult('photo');

    await doubleTapButton('Save to gallery');

    expect(services.gallery.fileNames).toHaveLength(1);
  });

  it('makes one copy when the second tap comes after the save', async () => {
    const { services } = await openResult('photo');
    await pressButton('Save to gallery');

    await pressButton('Saved');

    expect(services.gallery.fileNames).toHaveLength(1);
  });

  it('makes a second copy on Save again', async () => {
    const { services } = await openResult('photo');
    await pressButton('Save to gallery');
    await pressButton('Saved');

    await pressButton('Save again');

    expect(services.gallery.fileNames).toHaveLength(2);
  });

  it('offers Share instead when permission is denied', async () => {
    const { services, outputs } = await openResult('full');
    services.permissions.requestGalleryPermission.mockResolvedValue(false);
    await pressButton('Save to gallery');

    await pressButton('Share instead');

    expect(services.shareSheet.shareFile).toHaveBeenCalledWith(outputs[0].fileUri, 'video/mp4');
  });

  it('says how many clips were saved before a failure', async () => {
    await failOnThirdClip();

    expect(screen.getByText(/^Only 2 of 4 clips saved/)).toBeOnTheScreen();
  });

  it.each(['Retry', 'Save all'])('saves only the rest on %s after a failure', async (name) => {
    const gallery = await failOnThirdClip();

    await pressButton(name);

    expect(gallery.fileNames).toEqual(CLIP_FILE_NAMES);
  });
});
