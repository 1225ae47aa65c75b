import Ban from 'lucide-react-native/icons/ban';
import X from 'lucide-react-native/icons/x';

import { StoppedPicture } from './stopped-picture';
import type { Job } from '../../model/job';
import { MessageView } from '../../ui/components/message-view';
import { Screen } from '../../ui/components/screen';
import { strings } from '../../ui/strings';
import { PickAgainButton } from '../job/pick-again-button';
import { ScreenHeader } from '../shared/screen-header';

export function CancelledScreen({ job }: { job: Job }) {
  return (
    <Screen>
      <ScreenHeader
        title={strings.common.modeNames[job.mode]}
        backIcon={X}
        backLabel={strings.common.close}
      />
      <MessageView
        illustration={<StoppedPicture job={job} icon={Ban} />}
        title={strings.progress.cancelledTitle}
        message={strings.progress.cancelledMessage}
      >
        <PickAgainButton mode={job.mode} />
      </MessageView>
    </Screen>
  );
}
