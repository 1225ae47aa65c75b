import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';

import { SettingsRow } from './settings-row';
import { CLIP_LENGTHS_S, FRAMES, QUALITIES } from '../../model/export-options';
import type { Settings } from '../../model/settings';
import { useServices } from '../../services/services-context';
import { useStores } from '../../stores/stores-context';
import type { SegmentedControlProps } from '../../ui/components/segmented-control';
import { SegmentedControl } from '../../ui/components/segmented-control';
import { Text } from '../../ui/components/text';
import { strings } from '../../ui/strings';
import { spacing, useColors } from '../../ui/theme';
import { TargetAppSheet } from '../shared/target-app-sheet';
import { useActionRunner } from '../shared/use-action-runner';

/** The selections that an editor opens with. */
export function DefaultsForm() {
  const colors = useColors();
  const { haptics } = useServices();
  const { settings } = useStores();
  const defaults = useSnapshot(settings.state);
  const runAction = useActionRunner();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function updateDefaults(change: Partial<Settings>): void {
    haptics.playEffect('selection');
    runAction(settings.updateSettings(change));
  }

  return (
    <>
      <View style={[styles.fields, { borderColor: colors.border }]}>
        <SegmentedField
          label={strings.settings.clipLength}
          values={CLIP_LENGTHS_S}
          selectedValue={defaults.defaultClipLengthS}
          formatValue={strings.common.formatSeconds}
          onSelect={(defaultClipLengthS) => updateDefaults({ defaultClipLengthS })}
        />
        <SegmentedField
          label={strings.settings.quality}
          values={QUALITIES}
          selectedValue={defaults.defaultQuality}
          formatValue={strings.common.formatQuality}
          onSelect={(defaultQuality) => updateDefaults({ defaultQuality })}
        />
        <SegmentedField
          label={strings.settings.frame}
          values={FRAMES}
          selectedValue={defaults.defaultFrame}
          formatValue={(frame) => strings.common.frameNames[frame]}
          onSelect={(defaultFrame) => updateDefaults({ defaultFrame })}
        />
      </View>
      <SettingsRow
        icon={Send}
        label={strings.settings.targetApp}
        value={strings.common.targetAppNames[defaults.defaultTargetApp]}
        onPress={() => setIsSheetOpen(true)}
      />
      <TargetAppSheet
        isOpen={isSheetOpen}
        selectedApp={defaults.defaultTargetApp}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

function SegmentedField<Value extends string | number>(props: SegmentedControlProps<Value>) {
  return (
    <View style={styles.field}>
      <Text weight="medium">{props.label}</Text>
      <SegmentedControl trackColor="background" {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg, paddingVertical: spacing.lg, borderBottomWidth: 1 },
  field: { gap: spacing.sm },
});
