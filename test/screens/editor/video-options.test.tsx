import { screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';

import {
  getMarker,
  openEditor,
  runAndRender,
  selectOption,
  submitExactTime,
} from './editor-driver';
import { createRemuxableVideoInfo, createVideoInfo } from '../../fakes/media-fixtures';
import { pressButton } from '../render-app';

const getExportButton = () => screen.getByRole('button', { name: 'Export' });
const getClipButtons = () => screen.getAllByRole('button', { name: /^Clip \d/ });

describe('Status Clips', () => {
  it.each([
    ['30 s', '7 clips'],
    ['60 s', '4 clips'],
    ['90 s', '3 clips'],
  ])('splits 3:10 at %s into %s', async (clipLengthName, expectedText) => {
    await openEditor('clips', createVideoInfo({ durationMs: 190_000 }));

    await selectOption(clipLengthName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('lists each clip with its length', async () => {
    await openEditor('clips', createVideoInfo({ durationMs: 130_000 }));

    const labels = getClipButtons().map((button) => button.props.accessibilityLabel);

    expect(labels).toEqual(['Clip 1, 1:00', 'Clip 2, 1:00', 'Clip 3, 0:10']);
  });

  it('renders only the first few of 200 clips', async () => {
    await openEditor('clips', createVideoInfo({ durationMs: 12_000_000 }));

    expect(screen.getByText('200 clips')).toBeOnTheScreen();
    expect(getClipButtons()).toHaveLength(5);
  });

  it('seeks to a tapped clip', async () => {
    const { player } = await openEditor('clips', createVideoInfo(), { trimStartMs: 5000 });

    await pressButton('Clip 3, 1:00');

    expect(player.currentTime).toBe(125);
  });

  it('marks the clip that is playing', async () => {
    const { player } = await openEditor('clips', createVideoInfo());
    await pressButton('Play');

    await runAndRender(() => player.advanceTo(61));

    expect(screen.getByRole('button', { selected: true })).toHaveAccessibleName('Clip 2, 1:00');
  });

  it('says that a remainder under one second is left out', async () => {
    await openEditor('clips', createVideoInfo({ durationMs: 60_500 }));

    expect(screen.getByText('1 clip')).toBeOnTheScreen();
    expect(screen.getByText('The last 0.5 s is left out')).toBeOnTheScreen();
  });

  it('offers only 30 s for Signal, and says why', async () => {
    await openEditor('clips', createVideoInfo(), { targetApp: 'signal' });

    expect(screen.getByRole('radio', { name: '30 s' })).toBeChecked();
    expect(screen.getByRole('radio', { name: '60 s' })).toBeDisabled();
    expect(screen.getByText('Signal allows 30 s at most')).toBeOnTheScreen();
  });

  it('disables Export above 200 clips', async () => {
    await openEditor('clips', createVideoInfo({ durationMs: 7_200_000 }), { clipLengthS: 30 });

    expect(screen.getByText('Trim to 1:40:00 or less')).toBeOnTheScreen();
    expect(getExportButton()).toBeDisabled();
  });

  it('trims to 200 clips in one tap', async () => {
    await openEditor('clips', createVideoInfo({ durationMs: 7_200_000 }), { clipLengthS: 30 });

    await pressButton('Keep 1:40:00');

    expect(screen.getByText('200 clips')).toBeOnTheScreen();
  });
});

describe('One Full Video', () => {
  it('acceptance check 3: Export is disabled at 20:00, and enabled after a trim to 14:59', async () => {
    await openEditor('full', createVideoInfo({ durationMs: 1_200_000 }));
    expect(screen.getByText('Trim to 15:00 or less')).toBeOnTheScreen();
    expect(getExportButton()).toBeDisabled();

    await submitExactTime('End', { Minutes: '14', Seconds: '59' });

    expect(screen.queryByText('Trim to 15:00 or less')).not.toBeOnTheScreen();
    expect(getExportButton()).toBeEnabled();
  });

  it('rounds an excess of 20 ms up to one second', async () => {
    await openEditor('full', createVideoInfo({ durationMs: 900_020 }));

    expect(screen.getByText('0:01 too long')).toBeOnTheScreen();
  });

  it('keeps 15:00 from the start handle in one tap', async () => {
    await openEditor('full', createVideoInfo({ durationMs: 1_200_000 }), { trimStartMs: 60_000 });

    await pressButton('Keep 15:00');

    expect(getMarker('Trim end')).toHaveAccessibilityValue({ text: '16:00' });
  });

  it('estimates the size for the selected limit', async () => {
    await openEditor('full', createVideoInfo());

    await selectOption('64 MB');

    expect(screen.getByText('About 60.8 MB')).toBeOnTheScreen();
  });

  it('warns below 720p, and names the length that restores it', async () => {
    await openEditor('full', createVideoInfo({ durationMs: 300_000 }), { quality: 16 });

    expect(
      screen.getByText('This will look blurry. Trim to 2:17, or allow a larger file.'),
    ).toBeOnTheScreen();
  });

  it('selects the smallest limit that restores 720p in one tap', async () => {
    await openEditor('full', createVideoInfo({ durationMs: 300_000 }), { quality: 16 });

    await pressButton('Use 64 MB');

    expect(screen.getByRole('radio', { name: '64 MB' })).toBeChecked();
    expect(screen.queryByText(/This will look blurry/)).not.toBeOnTheScreen();
  });

  it("offers a trim when the target app's limit causes the warning", async () => {
    await openEditor('full', createVideoInfo({ durationMs: 900_000 }), { targetApp: 'signal' });

    await pressButton('Keep 14:18');

    expect(screen.queryByText(/This will look blurry/)).not.toBeOnTheScreen();
  });

  it('says that a source which qualifies for remux loses no quality', async () => {
    await openEditor('full', createRemuxableVideoInfo());

    expect(screen.getByText(/^Already in the right format/)).toBeOnTheScreen();
  });

  it('removes the remux notice when a frame requires encoding', async () => {
    await openEditor('full', createRemuxableVideoInfo());

    await selectOption('Black bars');

    expect(screen.queryByText(/^Already in the right format/)).not.toBeOnTheScreen();
  });

  it('gives no resolution warning for a remux under a small limit', async () => {
    const source = createRemuxableVideoInfo({ durationMs: 300_000, sizeBytes: 12_000_000 });

    await openEditor('full', source, { quality: 16 });

    expect(screen.getByText('1920 × 1080 · was 11.4 MB')).toBeOnTheScreen();
  });
});

describe('conversion badge', () => {
  it('acceptance check 4: an HDR source shows the conversion badge', async () => {
    await openEditor('full', createVideoInfo({ isHdr: true, bitDepth: 10 }));

    expect(screen.getByText('Will convert to standard video')).toBeOnTheScreen();
  });

  it('is shown for a 4K source', async () => {
    await openEditor('clips', createVideoInfo({ width: 3840, height: 2160 }));

    expect(screen.getByText('Will convert to standard video')).toBeOnTheScreen();
  });

  it('is absent for an SDR 1080p source', async () => {
    await openEditor('clips', createVideoInfo());

    expect(screen.queryByText('Will convert to standard video')).not.toBeOnTheScreen();
  });
});

describe('sound', () => {
  it('mutes the player when Keep sound is turned off', async () => {
    const { player } = await openEditor('clips', createVideoInfo());

    await userEvent.press(screen.getByRole('switch', { name: 'Keep sound', checked: true }));

    expect(player.muted).toBe(true);
  });

  it('replaces the switch for a source without an audio track', async () => {
    await openEditor('clips', createVideoInfo({ audio: null, audioTrackCount: 0 }));

    expect(screen.queryByRole('switch')).not.toBeOnTheScreen();
    expect(screen.getByText('No sound')).toBeOnTheScreen();
  });
});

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
    expect(getExportButton()).toBeEnabled();
  });
});
