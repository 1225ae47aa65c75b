import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import { useState } from 'react';
import { useSnapshot } from 'valtio';

import { JobLoader } from './job-loader';
import { useJobOutcome } from './use-job-outcome';
import type { JobDetail } from '../../stores/job-detail-store';
import { useStores } from '../../stores/stores-context';
import { strings } from '../../ui/strings';
import { CancelledScreen } from '../progress/cancelled-screen';
import { FailureScreen } from '../progress/failure-screen';
import { ProgressScreen } from '../progress/progress-screen';
import { ResultScreen } from '../result/result-screen';
import { NotFoundScreen } from '../root/not-found-screen';
import { getEditorHref } from '../shared/navigation';
import { useActionRunner } from '../shared/use-action-runner';
import { useScreenCloser } from '../shared/use-screen-closer';

export function JobScreen() {
  const { jobId } = useLocalSearchParams<{ jobId: string }>();
  // A notification can point the open route at another job.
  return <JobStatusScreen key={jobId} jobId={jobId} />;
}

/** Shows the screen that fits the job's current status. */
function JobStatusScreen({ jobId }: { jobId: string }) {
  const { editor, jobDetails, queue } = useStores();
  const navigation = useNavigation();
  const runAction = useActionRunner();
  const closeScreen = useScreenCloser();
  const liveDetail = useSnapshot(jobDetails.state).detailsById[jobId];
  // Reopening and deleting change the job before the route closes. The screen must not follow.
  const [frozenDetail, setFrozenDetail] = useState<JobDetail | null>(null);
  const detail = frozenDetail ?? liveDetail;
  useJobOutcome(detail?.job);

  if (detail === undefined) {
    return <JobLoader jobId={jobId} />;
  }
  if (detail === null) {
    return <NotFoundScreen />;
  }

  const runFrozen = async (operation: () => Promise<void>): Promise<void> => {
    if (frozenDetail !== null || editor.state.isReopening) {
      return;
    }
    setFrozenDetail(detail);
    try {
      await operation();
    } catch (error) {
      setFrozenDetail(null);
      throw error;
    }
  };

  async function reopenJob(): Promise<void> {
    const session = await editor.reopenJob(jobId);
    if (session === null) {
      setFrozenDetail(null);
    } else if (navigation.isFocused()) {
      router.replace(getEditorHref(session.id));
    } else {
      setFrozenDetail(null);
      await editor.closeSession(session.id);
    }
  }

  async function deleteJob(): Promise<void> {
    await queue.deleteJob(jobId);
    closeScreen();
  }

  const isClosing = frozenDetail !== null;
  const openEditor = () => runAction(runFrozen(reopenJob), strings.progress.reopenFailed);

  switch (detail.job.status) {
    case 'queued':
    case 'running':
      return <ProgressScreen job={detail.job} isReopening={isClosing} onCancel={openEditor} />;
    case 'failed':
      return (
        <FailureScreen job={detail.job} isReopening={isClosing} onChangeOptions={openEditor} />
      );
    case 'cancelled':
      return <CancelledScreen job={detail.job} />;
    case 'done':
      return <ResultScreen detail={detail} onDelete={() => runAction(runFrozen(deleteJob))} />;
  }
}
