import { useEffect, useEffectEvent, useState } from 'react';

import { advanceJobClock, createJobClock } from './job-clock';
import type { JobProgress } from '../../model/job-progress';
import { MS_PER_SECOND } from '../../model/units';
import { formatDuration } from '../../ui/formatters';
import { strings } from '../../ui/strings';
import { StatRow } from '../job/stat-row';

/** Elapsed time and time left. They change once a second, however often `progress` does. */
export function TimeStats({ progress }: { progress: JobProgress | null }) {
  const [clock, setClock] = useState(() => progress && createJobClock(progress, Date.now()));
  const remainingMs = clock?.remainingMs ?? null;

  const advanceClock = useEffectEvent(() => {
    if (clock !== null && progress !== null) {
      setClock(advanceJobClock(clock, progress, Date.now()));
    }
  });

  useEffect(() => {
    const timer = setInterval(() => advanceClock(), MS_PER_SECOND);
    return () => clearInterval(timer);
  }, []);

  return (
    <StatRow
      stats={[
        { label: strings.progress.elapsed, value: formatDuration(clock?.elapsedMs ?? 0) },
        {
          label: strings.progress.timeLeft,
          value: remainingMs === null ? null : formatDuration(remainingMs),
        },
      ]}
    />
  );
}
