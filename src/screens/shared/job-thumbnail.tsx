import { Image } from 'expo-image';

import { getJobThumbnailUri } from '../../jobs/job-files';
import { useServices } from '../../services/services-context';
import { radius, useColors } from '../../ui/theme';

/** A square picture of the job's source. */
export function JobThumbnail({ jobId, size }: { jobId: string; size: number }) {
  const colors = useColors();
  const { fileStorage } = useServices();

  return (
    <Image
      source={getJobThumbnailUri(fileStorage.rootUri, jobId)}
      // A copy in the disk cache would outlive a deleted job.
      cachePolicy="memory"
      style={{
        width: size,
        height: size,
        borderRadius: radius.md,
        backgroundColor: colors.surfaceRaised,
      }}
    />
  );
}
