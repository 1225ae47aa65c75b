import { router, Stack, useLocalSearchParams } from 'expo-router';
import { useSnapshot } from 'valtio';

import { OutputViewer } from './output-viewer';
import { listAvailableOutputs } from '../../stores/job-detail-store';
import { useStores } from '../../stores/stores-context';
import { JobLoader } from '../job/job-loader';
import { NotFoundScreen } from '../root/not-found-screen';
import { EDGE_ONLY_BACK_SWIPE } from '../shared/navigation';

export function ViewerScreen() {
  const { jobId, outputIndex } = useLocalSearchParams<{ jobId: string; outputIndex: string }>();
  const detail = useSnapshot(useStores().jobDetails.state).detailsById[jobId];
  if (detail === undefined) {
    return <JobLoader jobId={jobId} />;
  }

  const outputs = detail === null ? [] : listAvailableOutputs(detail);
  const offset = outputs.findIndex(({ index }) => index === Number(outputIndex));
  const output = outputs[offset];
  if (detail === null || output === undefined) {
    return <NotFoundScreen />;
  }

  return (
    <>
      <Stack.Screen options={EDGE_ONLY_BACK_SWIPE} />
      <OutputViewer
        job={detail.job}
        output={output}
        previousOutput={outputs[offset - 1]}
        nextOutput={outputs[offset + 1]}
        onSelect={({ index }) => router.setParams({ outputIndex: index })}
      />
    </>
  );
}
