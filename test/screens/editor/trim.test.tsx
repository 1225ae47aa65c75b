import { fireEvent, screen } from '@testing-library/react-native';

import {
  dragAndHoldTrack,
  dragTrack,
  getMarker,
  getTrimMs,
  listImageFileNames,
  openEditor,
  tapTrack,
} from './editor-driver';
import { createDeferred } from '../../fakes/deferred';
import { createVideoInfo } from '../../fakes/media-fixtures';
import { pressButton, runAndRender } from '../render-app';

/** One point of the track is one second of this source. */
const SOURCE = createVideoInfo({ durationMs: 300_000 });
const TWO_HOUR_SOURCE = createVideoInfo({ durationMs: 7_200_000 });

describe('dragging a handle', () => {
  it('shows the start, the end and the kept length', async () => {
    await openEditor('full', SOURCE);

    await dragTrack(0, 30);
    await dragTrack(300, 75);

    expect(screen.getByRole('button', { name: 'Start 0:30' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'End 1:15' })).toBeOnTheScreen();
    expect(screen.getByText('0:45 kept')).toBeOnTheScreen();
  });

  it.each([
    [300_000, 43_000],
    [30_000, 4300],
  ])('snaps on a source of %i ms to %i ms', async (durationMs, expectedStartMs) => {
    const { session } = await openEditor('full', createVideoInfo({ durationMs }));

    await dragTrack(0, 43.2);

    expect(session.state.options.trimStartMs).toBe(expectedStartMs);
  });

  it('reaches the exact end of the source', async () => {
    const source = createVideoInfo({ durationMs: 300_437 });
    const { session } = await openEditor('full', source, { trimEndMs: 200_000 });

    await dragTrack(205, 320);

    expect(getTrimMs(session)).toEqual([0, 300_437]);
  });

  it('stops one second before the other handle', async () => {
    const { session } = await openEditor('full', SOURCE, { trimEndMs: 100_000 });

    await dragTrack(0, 200);

    expect(getTrimMs(session)).toEqual([99_000, 100_000]);
  });

  it('stops one second after a start that moved during the drag', async () => {
    const { session } = await openEditor('full', SOURCE);
    const endDrag = await dragAndHoldTrack(300, 100);
    await runAndRender(() => session.updateOptions({ trimStartMs: 200_000, trimEndMs: 300_000 }));

    await endDrag();

    expect(getTrimMs(session)).toEqual([200_000, 201_000]);
  });

  it('plays one haptic effect at a limit', async () => {
    const { services } = await openEditor('full', SOURCE, { trimEndMs: 100_000 });

    await dragAndHoldTrack(0, 200);

    expect(services.haptics.playEffect.mock.calls).toEqual([['limit']]);
  });

  it('updates the clip count before the finger lifts', async () => {
    await openEditor('clips', SOURCE);

    await dragAndHoldTrack(0, 200);

    expect(screen.getByText('2 clips')).toBeOnTheScreen();
  });

  it('seeks once, to the latest position, for a burst of touch events', async () => {
    const { player } = await openEditor('full', SOURCE);
    player.seekTimes = [];

    await dragAndHoldTrack(0, 200);

    expect(player.seekTimes).toEqual([200]);
  });

  it('previews the last kept frame for the end handle', async () => {
    const { player } = await openEditor('full', SOURCE);

    await dragTrack(300, 100);

    expect(player.currentTime).toBe(99.966);
  });

  it('plays from the start after the end handle moved', async () => {
    const { player } = await openEditor('full', SOURCE, { trimStartMs: 30_000 });
    await dragTrack(300, 100);

    await pressButton('Play');

    expect(player.currentTime).toBe(30);
  });

  it('leaves scrubbing mode, in which Android does not play', async () => {
    const { player } = await openEditor('full', SOURCE);

    await dragTrack(0, 30);

    expect(player.scrubbingModeOptions).toEqual({ scrubbingModeEnabled: false });
  });

  it('does not call the released player when a drag ends after Back', async () => {
    const { player } = await openEditor('full', SOURCE);
    const endDrag = await dragAndHoldTrack(0, 30);
    await pressButton('Back');
    player.seekTimes = [];

    await endDrag();

    expect(player.seekTimes).toEqual([]);
  });
});

describe('two seconds of a two-hour source', () => {
  const TRIM = { trimStartMs: 3_600_000, trimEndMs: 3_602_000 };

  it('zooms the track, so that a handle moves by tenths of a second', async () => {
    const { session } = await openEditor('full', TWO_HOUR_SOURCE, TRIM);

    await dragTrack(200, 225);

    expect(getTrimMs(session)).toEqual([3_600_000, 3_602_500]);
  });

  it('shows where the zoomed track is in the source', async () => {
    await openEditor('full', TWO_HOUR_SOURCE, TRIM);

    expect(screen.getByTestId('zoom-indicator')).toBeOnTheScreen();
  });

  it('loads filmstrip frames of the zoomed range', async () => {
    await openEditor('full', TWO_HOUR_SOURCE, TRIM);

    const fileNames = listImageFileNames('filmstrip-tile');

    expect([fileNames.at(0), fileNames.at(-1)]).toEqual(['frame-3598375.jpg', 'frame-3603625.jpg']);
  });
});

describe('playhead', () => {
  it('follows a drag between the handles, and leaves the trim unchanged', async () => {
    const { player, session } = await openEditor('full', SOURCE);

    await dragTrack(100, 140);

    expect(player.currentTime).toBe(140);
    expect(getTrimMs(session)).toEqual([0, 300_000]);
  });

  it('stays inside the kept range', async () => {
    const { player } = await openEditor('full', SOURCE, { trimStartMs: 50_000 });

    await dragTrack(100, 10);

    expect(player.currentTime).toBe(50);
  });

  it('moves to a tap', async () => {
    const { player } = await openEditor('full', SOURCE);

    await tapTrack(90);

    expect(player.currentTime).toBe(90);
  });

  it('resumes playback after a drag', async () => {
    const { player } = await openEditor('full', SOURCE);
    await pressButton('Play');

    await dragTrack(100, 140);

    expect(player.playing).toBe(true);
  });
});

describe('screen reader', () => {
  it.each([
    ['Trim start', 'increment', '0:08'],
    ['Trim start', 'decrement', '0:00'],
    ['Trim end', 'decrement', '4:52'],
    ['Trim end', 'increment', '5:00'],
    ['Playhead', 'increment', '0:08'],
  ])('adjusts %s by %s to %s', async (markerName, actionName, expectedText) => {
    await openEditor('full', SOURCE);

    await runAndRender(() =>
      fireEvent(getMarker(markerName), 'accessibilityAction', { nativeEvent: { actionName } }),
    );

    expect(getMarker(markerName)).toHaveAccessibilityValue({ text: expectedText });
  });
});

describe('filmstrip', () => {
  it('shows frames from the whole source, in order', async () => {
    await openEditor('full', SOURCE);

    const fileNames = listImageFileNames('filmstrip-tile');

    expect([fileNames.at(0), fileNames.at(-1)]).toEqual(['frame-9375.jpg', 'frame-271875.jpg']);
  });

  it('shows the thumbnail while its frames load', async () => {
    await openEditor('full', SOURCE, {}, ({ transcoder }) => {
      jest.spyOn(transcoder, 'extractThumbnails').mockReturnValue(createDeferred().promise);
    });

    expect(listImageFileNames('filmstrip-tile')).toEqual(Array(8).fill('thumbnail.jpg'));
  });

  it('leaves the handles usable when its frames fail to load', async () => {
    const { session } = await openEditor('full', SOURCE, {}, ({ transcoder }) => {
      jest.spyOn(transcoder, 'extractThumbnails').mockRejectedValue(new Error('decoder failed'));
    });

    await dragTrack(0, 30);

    expect(getTrimMs(session)).toEqual([30_000, 300_000]);
  });

  it('marks each boundary between clips', async () => {
    await openEditor('clips', SOURCE, { trimEndMs: 150_000 });

    const boundaries = screen.getAllByTestId('clip-boundary');

    expect(boundaries).toHaveLength(2);
    expect(boundaries[1]).toHaveStyle({ left: 120 });
  });
});
