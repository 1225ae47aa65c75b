import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { TimeInput } from './time-input';
import type { TimeFields } from './timecode';
import { createTimeFields, formatTimecode, getFieldNames, parseTimeFields } from './timecode';
import type { TrimEdge } from './timeline';
import type { TimeRange } from '../../../planner/clip-ranges';
import { useServices } from '../../../services/services-context';
import { Button } from '../../../ui/components/button';
import { Text } from '../../../ui/components/text';
import { strings } from '../../../ui/strings';
import { spacing } from '../../../ui/theme';

interface ExactTimeFormProps {
  edge: TrimEdge;
  initialTimeMs: number;
  limits: TimeRange;
  /** Offered as a shortcut. `null` when the playhead is at a handle. */
  playheadMs: number | null;
  onSubmit: (timeMs: number) => void;
}

/** Has one input for each unit, because a phone's number keypads have no colon. */
export function ExactTimeForm({
  edge,
  initialTimeMs,
  limits,
  playheadMs,
  onSubmit,
}: ExactTimeFormProps) {
  const { exactTime } = strings.editor;
  const { haptics } = useServices();
  const [fields, setFields] = useState(() => createTimeFields(initialTimeMs));
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const minTimecode = formatTimecode(limits.startMs);
  const maxTimecode = formatTimecode(limits.endMs);

  function changeField(fieldName: keyof TimeFields, text: string): void {
    setFields({ ...fields, [fieldName]: text });
    setErrorMessage(null);
  }

  function submitFields(): void {
    const parsedTime = parseTimeFields(fields, limits);
    if (parsedTime.status === 'valid') {
      onSubmit(parsedTime.timeMs);
      return;
    }
    const message =
      parsedTime.status === 'notANumber'
        ? exactTime.notANumber
        : exactTime.formatOutOfRange(minTimecode, maxTimecode);
    setErrorMessage(message);
    haptics.playEffect('error');
    AccessibilityInfo.announceForAccessibility(message);
  }

  return (
    <View style={styles.form}>
      <View style={styles.header}>
        <Text variant="heading" role="heading">
          {exactTime.titles[edge]}
        </Text>
        {playheadMs !== null && (
          <Button
            label={exactTime.formatUsePlayhead(formatTimecode(playheadMs))}
            variant="secondary"
            icon={LocateFixed}
            isCompact
            onPress={() => {
              setFields(createTimeFields(playheadMs));
              setErrorMessage(null);
            }}
          />
        )}
      </View>
      <View style={styles.fields}>
        {getFieldNames(limits).map((fieldName) => (
          <TimeInput
            key={fieldName}
            label={exactTime.fieldNames[fieldName]}
            value={fields[fieldName]}
            inputMode={fieldName === 'seconds' ? 'decimal' : 'numeric'}
            autoFocus={fieldName === 'minutes'}
            isInvalid={errorMessage !== null}
            onChangeText={(text) => changeField(fieldName, text)}
            onSubmitEditing={submitFields}
          />
        ))}
      </View>
      <Text
        variant="caption"
        color={errorMessage === null ? 'textMuted' : 'danger'}
        style={styles.hint}
      >
        {errorMessage ?? exactTime.formatLimits(minTimecode, maxTimecode)}
      </Text>
      <Button label={exactTime.submitLabels[edge]} onPress={submitFields} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingStart: spacing.xs,
  },
  fields: { flexDirection: 'row', gap: spacing.sm },
  hint: { marginBottom: spacing.sm, paddingHorizontal: spacing.xs },
});
