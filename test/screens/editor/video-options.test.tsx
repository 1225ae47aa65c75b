import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo, ScrollView } from 'react-native';

import {
  dragAndHoldTrack,
  getMarker,
  openEditor,
  selectOption,
  submitExactTime,
} from './editor-driver';
import { createRemuxableVideoInfo, createVideoInfo } from '../../fakes/media-fixtures';
import { pressButton } from '../render-app';

const getExportButton = () => screen.getByRole('button', { name: 'Export' });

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

describe('resolution warning', () => {
  const SOURCE = createVideoInfo({ durationMs: 300_000 });
  const layOutNotice = () => fireEvent(screen.getByTestId('quality-notice'), 'layout');

  beforeEach(() => {
    jest.clearAllMocks();
  });

  it.each([
    ['16 MB', 1],
    ['100 MB', 0],
  ])('after a tap on %s, scrolls into view %i times', async (limitName, expectedCount) => {
    await openEditor('full', SOURCE);

    await selectOption(limitName);
    layOutNotice();

    expect(ScrollView.prototype.scrollToEnd).toHaveBeenCalledTimes(expectedCount);
  });

  it('does not scroll when a drag causes it', async () => {
    await openEditor('full', SOURCE, { trimEndMs: 100_000 });
    await selectOption('16 MB');

    await dragAndHoldTrack(100, 300);
    layOutNotice();

    expect(ScrollView.prototype.scrollToEnd).not.toHaveBeenCalled();
  });

  it('is announced to a screen reader', async () => {
    await openEditor('full', SOURCE);

    await selectOption('16 MB');

    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
      ['This will look blurry. Trim to 2:17, or allow a larger file.'],
    ]);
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
