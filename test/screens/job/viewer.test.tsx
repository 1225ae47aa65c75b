import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { openResult, openResultWithoutFiles } from './job-driver';
import { createDeferred } from '../../fakes/deferred';
import { videoPlayers } from '../../fakes/fake-expo-video';
import { launchTestApp } from '../../test-app';
import { pressButton, renderApp, runAndRender } from '../render-app';

async function openClip(index) {
  const app = await openResult('clips');
  await pressButton(new RegExp(`^Play clip ${index}`));
  return { ...app, player: videoPlayers[0] };
}

function getScrubber() {
  return screen.getByLabelText('Playback position');
}

async function scrubToFraction(fraction) {
  await runAndRender(() =>
    fireEvent(getScrubber(), 'layout', { nativeEvent: { layout: { width: 200 } } }),
  );
  await runAndRender(() =>
    fireGestureHandler(getByGestureTestId('scrub'), [{ x: 200 * fraction }]),
  );
}

describe('playback', () => {
  it('starts with the tapped clip', async () => {
    const { player, outputs } = await openClip(2);

    expect(player).toMatchObject({ source: outputs[1].fileUri, playing: true });
  });

  it('pauses on Pause', async () => {
    const { player } = await openClip(1);

    await pressButton('Pause');

    expect(player.playing).toBe(false);
  });

  it('pauses when the user leaves the app', async () => {
    const { player, services } = await openClip(1);

    await runAndRender(() => services.appState.setIsInForeground(false));

    expect(player.playing).toBe(false);
  });

  it('pauses when another screen covers the viewer', async () => {
    const { player } = await openClip(1);

    await runAndRender(() => router.push('/history'));

    expect(player.playing).toBe(false);
  });

  it('pauses under the share sheet', async () => {
    const { player, services } = await openClip(1);
    services.shareSheet.shareFile.mockReturnValueOnce(createDeferred().promise);

    await pressButton('Share');

    expect(player.playing).toBe(false);
  });

  it('releases the player on Close', async () => {
    await openClip(1);

    await pressButton('Close');

    expect(videoPlayers).toEqual([]);
  });

  it('starts from the beginning on Play at the end', async () => {
    const { player } = await openClip(4);
    await runAndRender(() => player.advanceTo(10));
    await runAndRender(() => player.pause());

    await pressButton('Play');

    expect(player).toMatchObject({ currentTime: 0, playing: true });
  });

  it('says so when the player fails', async () => {
    const { player } = await openClip(1);

    await runAndRender(() => player.setStatus('error'));

    expect(screen.getByText(/^This video can't be played here/)).toBeOnTheScreen();
  });
});

describe('scrubber', () => {
  it('follows playback', async () => {
    const { player } = await openClip(1);

    await runAndRender(() => player.advanceTo(12));

    expect(getScrubber()).toHaveAccessibilityValue({ text: '0:12 of 1:00' });
  });

  it('seeks to the touched position and plays on', async () => {
    const { player } = await openClip(1);

    await scrubToFraction(0.25);

    expect(player).toMatchObject({ currentTime: 15, playing: true });
  });

  it('stops at the end of the video', async () => {
    const { player } = await openClip(1);

    await scrubToFraction(1.5);

    expect(player).toMatchObject({ currentTime: 60, playing: false });
  });

  it('moves by a tenth for a screen reader', async () => {
    const { player } = await openClip(1);

    fireEvent(getScrubber(), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

    expect(player.currentTime).toBe(6);
  });
});

describe('moving between clips', () => {
  it.each([
    ['Next clip', 'clip-03.mp4'],
    ['Previous clip', 'clip-01.mp4'],
  ])('plays the neighbour on %s', async (name, expectedFileName) => {
    await openClip(2);

    await pressButton(name);

    expect(videoPlayers).toMatchObject([{ source: expect.stringContaining(expectedFileName) }]);
  });

  it('moves on for a swipe to the left', async () => {
    await openClip(2);

    await runAndRender(() =>
      fireGestureHandler(getByGestureTestId('clip-swipe'), [{ translationX: -100 }]),
    );

    expect(screen.getByText('Clip 3 of 4')).toBeOnTheScreen();
  });

  it('moves on when a clip ends', async () => {
    const { player } = await openClip(2);

    await runAndRender(() => player.emit('playToEnd'));

    expect(screen.getByText('Clip 3 of 4')).toBeOnTheScreen();
  });

  it('stops at the last clip', async () => {
    await openClip(4);

    expect(screen.getByRole('button', { name: 'Next clip' })).toBeDisabled();
  });

  it('passes over a clip whose file is missing', async () => {
    await openResultWithoutFiles('clips', [2]);
    await pressButton(/^Play clip 1/);

    await pressButton('Next clip');

    expect(screen.getByText('Clip 3 of 4')).toBeOnTheScreen();
  });
});

describe('viewer', () => {
  it('shows the exported photo itself, not its thumbnail', async () => {
    const { outputs } = await openResult('photo');

    await pressButton('View photo');

    expect(screen.getByLabelText('Your photo')).toHaveProp('source', [{ uri: outputs[0].fileUri }]);
  });

  it('saves the clip in view', async () => {
    const { services } = await openClip(3);

    await pressButton('Save to gallery');

    expect(services.gallery.fileNames).toEqual(['clip-03.mp4']);
  });

  it('says that a deleted job is not here', async () => {
    await renderApp(await launchTestApp(), '/viewer/deleted?outputIndex=1');

    expect(screen.getByText("This isn't here")).toBeOnTheScreen();
  });
});
