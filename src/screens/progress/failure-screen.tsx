import type { LucideIcon } from 'lucide-react-native';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import FileX from 'lucide-react-native/icons/file-x';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Shrink from 'lucide-react-native/icons/shrink';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';

import { SpaceStats } from './space-stats';
import { StoppedPicture } from './stopped-picture';
import type { ErrorCode } from '../../model/export-error';
import type { Job } from '../../model/job';
import { useStores } from '../../stores/stores-context';
import { Button } from '../../ui/components/button';
import { MessageView } from '../../ui/components/message-view';
import { Screen } from '../../ui/components/screen';
import { strings } from '../../ui/strings';
import { PickAgainButton } from '../job/pick-again-button';
import { ScreenHeader } from '../shared/screen-header';
import { useActionRunner } from '../shared/use-action-runner';

type FailureAction = 'retry' | 'changeOptions' | 'pickAgain';

const FAILURES: Record<ErrorCode, { icon: LucideIcon; primaryAction: FailureAction }> = {
  unsupported_codec: { icon: FileX, primaryAction: 'pickAgain' },
  source_missing: { icon: FileQuestionMark, primaryAction: 'pickAgain' },
  size_unreachable: { icon: Shrink, primaryAction: 'changeOptions' },
  no_space: { icon: HardDrive, primaryAction: 'retry' },
  interrupted: { icon: CirclePause, primaryAction: 'retry' },
  encode_failed: { icon: TriangleAlert, primaryAction: 'retry' },
};

interface FailureScreenProps {
  job: Job;
  isReopening: boolean;
  onChangeOptions: () => void;
}

export function FailureScreen({ job, isReopening, onChangeOptions }: FailureScreenProps) {
  const { queue } = useStores();
  const runAction = useActionRunner();
  const errorCode = job.errorCode ?? 'encode_failed';
  const { icon, primaryAction } = FAILURES[errorCode];

  const changeOptionsButton = (
    <Button
      label={strings.progress.changeOptions}
      variant={primaryAction === 'changeOptions' ? 'primary' : 'secondary'}
      isBusy={isReopening}
      onPress={onChangeOptions}
    />
  );

  return (
    <Screen>
      <ScreenHeader
        title={strings.common.modeNames[job.mode]}
        backIcon={X}
        backLabel={strings.common.close}
      />
      <MessageView
        illustration={<StoppedPicture job={job} icon={icon} />}
        title={strings.job.stopped}
        message={strings.common.errorMessages[errorCode]}
      >
        {errorCode === 'no_space' && <SpaceStats job={job} />}
        {primaryAction === 'pickAgain' && <PickAgainButton mode={job.mode} />}
        {primaryAction === 'changeOptions' && changeOptionsButton}
        <Button
          label={strings.common.retry}
          icon={RotateCcw}
          variant={primaryAction === 'retry' ? 'primary' : 'secondary'}
          disabled={isReopening}
          onPress={() => runAction(queue.retryJob(job.id))}
        />
        {primaryAction === 'retry' && changeOptionsButton}
      </MessageView>
    </Screen>
  );
}
