import { screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';

import { getMarker, openEditor } from './editor-driver';
import { createVideoInfo } from '../../fakes/media-fixtures';
import { pressButton, runAndRender } from '../render-app';

describe('playback', () => {
  async function startPlayback(options) {
    const editor = await openEditor('full', createVideoInfo(), options);
    await pressButton('Play');
    return editor;
  }

  it('opens paused at the start of the kept range', async () => {
    const { player } = await openEditor('full', createVideoInfo(), { trimStartMs: 30_000 });

    expect(player).toMatchObject({ playing: false, currentTime: 30 });
  });

  it('plays when the picture is tapped', async () => {
    const { player } = await openEditor('full', createVideoInfo());

    await userEvent.press(screen.getByTestId('video-preview'));

    expect(player.playing).toBe(true);
  });

  it('pauses on Pause', async () => {
    const { player } = await startPlayback();

    await pressButton('Pause');

    expect(player.playing).toBe(false);
  });

  it('moves the playhead', async () => {
    const { player } = await startPlayback();

    await runAndRender(() => player.advanceTo(48));

    expect(getMarker('Playhead')).toHaveAccessibilityValue({ text: '0:48' });
  });

  it('loops at the end of the kept range', async () => {
    const { player } = await startPlayback({ trimStartMs: 30_000, trimEndMs: 75_000 });

    await runAndRender(() => player.advanceTo(75.02));

    expect(player).toMatchObject({ playing: true, currentTime: 30 });
  });

  it('loops at the end of the file', async () => {
    const { player } = await startPlayback({ trimStartMs: 30_000 });

    await runAndRender(() => player.playToEnd());

    expect(player).toMatchObject({ playing: true, currentTime: 30 });
  });

  it('stays paused when a seek reaches the end of the file', async () => {
    const { player } = await openEditor('full', createVideoInfo());

    await runAndRender(() => player.playToEnd());

    expect(player.playing).toBe(false);
  });

  it('keeps offering Pause while the player buffers', async () => {
    const { player } = await startPlayback();

    await runAndRender(() => {
      player.setStatus('loading');
      player.emit('playingChange', { isPlaying: false });
    });

    expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });

  it('pauses when the app leaves the foreground', async () => {
    const { player, services } = await startPlayback();

    await runAndRender(() => services.appState.setIsInForeground(false));

    expect(player.playing).toBe(false);
  });

  it('pauses when another screen covers the editor', async () => {
    const { player } = await startPlayback();

    await runAndRender(() => router.push('/history'));

    expect(player.playing).toBe(false);
  });

  it('still offers Export for a source that the player cannot play', async () => {
    const { player } = await openEditor('full', createVideoInfo());

    await runAndRender(() => player.setStatus('error'));

    expect(screen.getByText("Can't play here. You can still trim and export.")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Export' })).toBeEnabled();
  });
});
