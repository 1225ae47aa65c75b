import Scissors from 'lucide-react-native/icons/scissors';
import { View } from 'react-native';

import { ClipList } from './clip-list';
import { OptionHeader } from './option-header';
import { OptionNotice } from './option-notice';
import { SoundSwitch } from './sound-switch';
import { useTrimAction } from './use-trim-action';
import type { ExportOptions } from '../../../model/export-options';
import { CLIP_LENGTHS_S, getKeptDurationMs } from '../../../model/export-options';
import { MS_PER_SECOND } from '../../../model/units';
import { computeDroppedRemainderMs } from '../../../planner/clip-ranges';
import { findTrimViolation, MAX_CLIP_COUNT } from '../../../planner/input-limits';
import { getEffectiveClipLengthS, TARGET_APP_RULES } from '../../../planner/target-apps';
import { SegmentedControl } from '../../../ui/components/segmented-control';
import { strings } from '../../../ui/strings';
import { useOptions } from '../use-options';
import type { VideoSectionProps } from '../video-section-props';

/** The options of Status Clips. */
export function ClipOptions(props: VideoSectionProps) {
  const { session, source } = props;
  const { options, selectOptions } = useOptions(session);
  const createTrimAction = useTrimAction(session);
  const { maxClipLengthS } = TARGET_APP_RULES[options.targetApp];
  const violation = findTrimViolation(options);

  return (
    <>
      <View>
        <OptionHeader title={strings.editor.options.clipLength} hints={listHints(options)}>
          <SoundSwitch session={session} source={source} />
        </OptionHeader>
        <SegmentedControl
          label={strings.editor.options.clipLength}
          values={CLIP_LENGTHS_S}
          selectedValue={getEffectiveClipLengthS(options)}
          formatValue={strings.common.formatSeconds}
          isValueDisabled={(clipLengthS) => clipLengthS > maxClipLengthS}
          onSelect={(clipLengthS) => selectOptions({ clipLengthS })}
        />
      </View>
      {violation?.kind === 'tooManyClips' ? (
        <OptionNotice
          tone="danger"
          icon={Scissors}
          message={strings.editor.options.formatTooManyClips(MAX_CLIP_COUNT)}
          action={createTrimAction(violation.maxDurationMs)}
        />
      ) : (
        <ClipList {...props} />
      )}
    </>
  );
}

function listHints(options: ExportOptions): string[] {
  const { maxClipLengthS } = TARGET_APP_RULES[options.targetApp];
  const clipLengthMs = getEffectiveClipLengthS(options) * MS_PER_SECOND;
  const remainderMs = computeDroppedRemainderMs(getKeptDurationMs(options), clipLengthMs);

  const hints = [];
  if (CLIP_LENGTHS_S.some((clipLengthS) => clipLengthS > maxClipLengthS)) {
    hints.push(strings.editor.options.formatMaxClipLength(options.targetApp, maxClipLengthS));
  }
  if (remainderMs > 0) {
    hints.push(strings.editor.options.formatDroppedRemainder(remainderMs));
  }
  return hints;
}
