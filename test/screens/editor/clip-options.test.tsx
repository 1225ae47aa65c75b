import { screen } from '@testing-library/react-native';

import { openEditor, selectOption } from './editor-driver';
import { createVideoInfo } from '../../fakes/media-fixtures';
import { pressButton, runAndRender } from '../render-app';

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
    expect(screen.getByRole('button', { name: 'Export' })).toBeDisabled();
  });

  it('trims to 200 clips in one tap', async () => {
    await openEditor('clips', createVideoInfo({ durationMs: 7_200_000 }), { clipLengthS: 30 });

    await pressButton('Keep 1:40:00');

    expect(screen.getByText('200 clips')).toBeOnTheScreen();
  });
});
