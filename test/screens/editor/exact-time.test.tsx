import { screen } from '@testing-library/react-native';

import { getTrimMs, openEditor, submitExactTime, tapTrack } from './editor-driver';
import { createVideoInfo } from '../../fakes/media-fixtures';
import { pressButton } from '../render-app';

const SOURCE = createVideoInfo({ durationMs: 300_000 });

describe('exact-time sheet', () => {
  it('opens with the current time', async () => {
    await openEditor('full', SOURCE, { trimEndMs: 75_500 });

    await pressButton('End 1:15.5');

    expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('1');
    expect(screen.getByLabelText('Seconds')).toHaveDisplayValue('15.5');
  });

  it.each([
    ['1', '15', 75_000],
    ['1', '15,5', 75_500],
    ['', '90', 90_000],
  ])('reads minutes "%s" and seconds "%s" as %i ms', async (minutes, seconds, expectedMs) => {
    const { session } = await openEditor('full', SOURCE);

    await submitExactTime('Start', { Minutes: minutes, Seconds: seconds });

    expect(session.state.options.trimStartMs).toBe(expectedMs);
  });

  it('has an hours field for a source over one hour', async () => {
    const { session } = await openEditor('clips', createVideoInfo({ durationMs: 7_200_000 }));

    await submitExactTime('Start', { Hours: '1', Minutes: '30' });

    expect(session.state.options.trimStartMs).toBe(5_400_000);
  });

  it('reads the rounded duration as the exact end of the source', async () => {
    const source = createVideoInfo({ durationMs: 190_467 });
    const { session } = await openEditor('full', source, { trimEndMs: 100_000 });

    await submitExactTime('End', { Minutes: '3', Seconds: '10.5' });

    expect(session.state.options.trimEndMs).toBe(190_467);
  });

  it.each([
    ['5', 'Enter a time from 0:00 to 4:59.'],
    ['-1', 'Use numbers only.'],
    ['1..', 'Use numbers only.'],
  ])('rejects minutes "%s" with "%s"', async (minutes, expectedMessage) => {
    const { session } = await openEditor('full', SOURCE);

    await submitExactTime('Start', { Minutes: minutes });

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(getTrimMs(session)).toEqual([0, 300_000]);
  });

  it('offers the time of the playhead', async () => {
    const { session } = await openEditor('full', SOURCE);
    await tapTrack(90);
    await pressButton('End 5:00');

    await pressButton('Use 1:30');
    await pressButton('Set end');

    expect(getTrimMs(session)).toEqual([0, 90_000]);
  });
});
