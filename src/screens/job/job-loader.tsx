import DatabaseZap from 'lucide-react-native/icons/database-zap';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useEffect, useState } from 'react';

import { useServices } from '../../services/services-context';
import { useStores } from '../../stores/stores-context';
import { Button } from '../../ui/components/button';
import { MessageView, RingIcon } from '../../ui/components/message-view';
import { Screen } from '../../ui/components/screen';
import { strings } from '../../ui/strings';
import { ScreenHeader } from '../shared/screen-header';

/** Loads a job into the store, and fills the screen until it is there. */
export function JobLoader({ jobId }: { jobId: string }) {
  const { jobDetails } = useStores();
  const { logError } = useServices();
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!hasFailed) {
      jobDetails.loadJob(jobId).catch((error: unknown) => {
        logError(`loadJob failed for jobId (${jobId})`, error);
        setHasFailed(true);
      });
    }
  }, [hasFailed, jobDetails, jobId, logError]);

  return (
    <Screen>
      <ScreenHeader />
      {hasFailed && (
        <MessageView
          illustration={<RingIcon icon={DatabaseZap} />}
          title={strings.progress.loadFailedTitle}
          message={strings.progress.loadFailedMessage}
        >
          <Button
            label={strings.common.retry}
            icon={RotateCcw}
            onPress={() => setHasFailed(false)}
          />
        </MessageView>
      )}
    </Screen>
  );
}
