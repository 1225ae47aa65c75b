import FileX from 'lucide-react-native/icons/file-x';
import Trash2 from 'lucide-react-native/icons/trash-2';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';

import { ClipActions } from './clip-actions';
import { ClipColumn } from './clip-column';
import { ClipRow } from './clip-row';
import { useResultHeading } from './result-heading';
import { sumSizeBytes } from './result-summary';
import { SingleResult } from './single-result';
import type { JobDetail } from '../../stores/job-detail-store';
import { listAvailableOutputs } from '../../stores/job-detail-store';
import { IconButton } from '../../ui/components/icon-button';
import { MessageView, RingIcon } from '../../ui/components/message-view';
import { Screen } from '../../ui/components/screen';
import { strings } from '../../ui/strings';
import { PickAgainButton } from '../job/pick-again-button';
import { DeleteJobSheet } from '../shared/delete-job-sheet';
import { ScreenHeader } from '../shared/screen-header';

export function ResultScreen({ detail, onDelete }: { detail: JobDetail; onDelete: () => void }) {
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);
  const { isInHeaderBar, ...heading } = useResultHeading(detail);
  const hasHeading = isInHeaderBar && listAvailableOutputs(detail).length > 0;

  function confirmDeletion(): void {
    setIsDeleteSheetOpen(false);
    onDelete();
  }

  return (
    <Screen>
      <ScreenHeader {...(hasHeading && heading)} backIcon={X} backLabel={strings.common.close}>
        <IconButton
          icon={Trash2}
          label={strings.result.deleteExport}
          onPress={() => setIsDeleteSheetOpen(true)}
        />
      </ScreenHeader>
      <ResultBody detail={detail} />
      <DeleteJobSheet
        entry={{ job: detail.job, storedBytes: sumSizeBytes(listAvailableOutputs(detail)) }}
        isOpen={isDeleteSheetOpen}
        onClose={() => setIsDeleteSheetOpen(false)}
        onConfirm={confirmDeletion}
      />
    </Screen>
  );
}

function ResultBody({ detail }: { detail: JobDetail }) {
  const { job, outputs } = detail;
  const [firstOutput] = listAvailableOutputs(detail);

  if (firstOutput === undefined) {
    return (
      <MessageView
        illustration={<RingIcon icon={FileX} />}
        title={strings.result.formatAllMissingTitle(job.mode, outputs.length)}
        message={strings.result.allMissingMessage}
      >
        <PickAgainButton mode={job.mode} />
      </MessageView>
    );
  }
  if (outputs.length === 1) {
    return <SingleResult detail={detail} output={firstOutput} />;
  }

  const aspectRatio = firstOutput.width / firstOutput.height;
  const ClipLayout = aspectRatio > 1 ? ClipColumn : ClipRow;
  return (
    <>
      <ClipLayout detail={detail} aspectRatio={aspectRatio} />
      <ClipActions detail={detail} />
    </>
  );
}
