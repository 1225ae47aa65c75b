import { advanceJobClock, createJobClock } from './job-clock';

function createProgress(phase, fraction) {
  return { phase, fraction, startedAtMs: 0 };
}

describe('job clock', () => {
  it('estimates the time left from the speed so far', () => {
    const clock = createJobClock(createProgress('exporting', 0.25), 10_000);

    expect(clock).toMatchObject({ elapsedMs: 10_000, remainingMs: 30_000 });
  });

  it.each([
    ['in the first 3 s', 0.5, 2999],
    ['before any progress', 0, 10_000],
  ])('has no estimate %s', (_title, fraction, nowMs) => {
    expect(createJobClock(createProgress('exporting', fraction), nowMs).remainingMs).toBeNull();
  });

  it('leaves the time before an interruption out of the estimate', () => {
    const resumedClock = createJobClock(createProgress('restarting', 0.25), 600_000);

    const clock = advanceJobClock(resumedClock, createProgress('restarting', 0.5), 610_000);

    expect(clock.remainingMs).toBe(20_000);
  });

  it('measures a size retry on its own scale', () => {
    const retryClock = createJobClock(createProgress('sizeRetry', 0.95), 40_000);

    const clock = advanceJobClock(retryClock, createProgress('sizeRetry', 0.96), 50_000);

    expect(clock.remainingMs).toBeCloseTo(30_000);
  });
});
