import Gauge from 'lucide-react-native/icons/gauge';
import Scissors from 'lucide-react-native/icons/scissors';
import Sparkles from 'lucide-react-native/icons/sparkles';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Zap from 'lucide-react-native/icons/zap';
import { useRef, useState } from 'react';
import { View } from 'react-native';

import { OptionHeader } from './option-header';
import { OptionNotice } from './option-notice';
import { SoundSwitch } from './sound-switch';
import { useTrimAction } from './use-trim-action';
import { QUALITIES } from '../../../model/export-options';
import type { Quality } from '../../../model/export-options';
import { findTrimViolation } from '../../../planner/input-limits';
import { canRemux } from '../../../planner/plan-remux';
import { findResolutionWarning } from '../../../planner/resolution-warning';
import { SegmentedControl } from '../../../ui/components/segmented-control';
import { strings } from '../../../ui/strings';
import { useOptions } from '../use-options';
import type { VideoSectionProps } from '../video-section-props';

type QualityNoticeProps = Omit<VideoSectionProps, 'playback'>;

interface QualityOptionsProps extends QualityNoticeProps {
  /** Called once the warning for a tapped size limit is laid out, and never during a drag. */
  onRevealWarning: () => void;
}

/** The options of One Full Video. */
export function QualityOptions({ session, source, onRevealWarning }: QualityOptionsProps) {
  const { options, selectOptions } = useOptions(session);
  const [tapCount, setTapCount] = useState(0);
  const isRevealPendingRef = useRef(false);

  function selectQuality(quality: Quality): void {
    selectOptions({ quality });
    isRevealPendingRef.current = findResolutionWarning(source, { ...options, quality }) !== null;
    setTapCount(tapCount + 1);
  }

  function handleNoticeLayout(): void {
    if (isRevealPendingRef.current) {
      isRevealPendingRef.current = false;
      onRevealWarning();
    }
  }

  return (
    <>
      <View>
        <OptionHeader title={strings.editor.options.sizeLimit}>
          <SoundSwitch session={session} source={source} />
        </OptionHeader>
        <SegmentedControl
          label={strings.editor.options.sizeLimit}
          values={QUALITIES}
          selectedValue={options.quality}
          formatValue={strings.common.formatQuality}
          onSelect={selectQuality}
        />
      </View>
      {/* The key makes every tap cause a layout event, even when the height is unchanged. */}
      <View key={tapCount} testID="quality-notice" onLayout={handleNoticeLayout}>
        <QualityNotice session={session} source={source} />
      </View>
    </>
  );
}

/** Always shows one notice, so that the trim bar does not move when a drag causes a warning. */
function QualityNotice({ session, source }: QualityNoticeProps) {
  const text = strings.editor.options;
  const { options, selectOptions } = useOptions(session);
  const createTrimAction = useTrimAction(session);

  const violation = findTrimViolation(options);
  if (violation?.kind === 'tooLong') {
    return (
      <OptionNotice
        tone="danger"
        icon={Scissors}
        message={text.formatTooLong(violation.maxDurationMs)}
        action={createTrimAction(violation.maxDurationMs)}
      />
    );
  }

  if (canRemux(source, options)) {
    return <OptionNotice tone="success" icon={Zap} message={text.remux} />;
  }

  const warning = findResolutionWarning(source, options);
  if (warning !== null) {
    const { maxDurationMs, suggestedQuality: quality } = warning;
    return (
      <OptionNotice
        tone="warning"
        icon={TriangleAlert}
        message={text.formatResolutionWarning(maxDurationMs, quality !== null)}
        action={
          quality === null
            ? createTrimAction(maxDurationMs)
            : { label: text.formatUseQuality(quality), onPress: () => selectOptions({ quality }) }
        }
      />
    );
  }

  return options.quality === 'best' ? (
    <OptionNotice tone="neutral" icon={Sparkles} message={text.bestQuality} />
  ) : (
    <OptionNotice tone="neutral" icon={Gauge} message={text.formatSizeLimit(options.quality)} />
  );
}
