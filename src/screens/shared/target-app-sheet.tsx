import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';

import { useActionRunner } from './use-action-runner';
import type { TargetApp } from '../../model/export-options';
import { TARGET_APPS } from '../../model/export-options';
import { useServices } from '../../services/services-context';
import { useStores } from '../../stores/stores-context';
import { Sheet } from '../../ui/components/sheet';
import { Text } from '../../ui/components/text';
import { Touchable } from '../../ui/components/touchable';
import { strings } from '../../ui/strings';
import { radius, spacing, useColors } from '../../ui/theme';

interface TargetAppSheetProps {
  isOpen: boolean;
  selectedApp: TargetApp;
  onSelect?: (targetApp: TargetApp) => void;
  onClose: () => void;
}

/** A choice in this sheet also becomes the default target app. */
export function TargetAppSheet({ isOpen, selectedApp, onSelect, onClose }: TargetAppSheetProps) {
  const colors = useColors();
  const { haptics } = useServices();
  const { settings } = useStores();
  const runAction = useActionRunner();

  function selectApp(targetApp: TargetApp): void {
    haptics.playEffect('selection');
    runAction(settings.updateSettings({ defaultTargetApp: targetApp }));
    onSelect?.(targetApp);
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <View style={styles.heading}>
        <Text variant="heading" role="heading">
          {strings.targetAppSheet.title}
        </Text>
        <Text variant="caption" color="textMuted">
          {strings.targetAppSheet.subtitle}
        </Text>
      </View>
      <View role="radiogroup" aria-label={strings.targetAppSheet.title}>
        {TARGET_APPS.map((targetApp) => {
          const isSelected = targetApp === selectedApp;
          return (
            <Touchable
              key={targetApp}
              role="radio"
              aria-checked={isSelected}
              onPress={() => selectApp(targetApp)}
              style={[
                styles.row,
                isSelected && { backgroundColor: colors.accentSurface, borderColor: colors.accent },
              ]}
            >
              <View style={styles.rowText}>
                <Text weight="semibold">{strings.common.targetAppNames[targetApp]}</Text>
                <Text variant="caption" color="textMuted">
                  {strings.targetAppSheet.descriptions[targetApp]}
                </Text>
              </View>
              {isSelected ? (
                <CircleCheck color={colors.accent} />
              ) : (
                <Circle color={colors.textMuted} />
              )}
            </Touchable>
          );
        })}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs, paddingHorizontal: spacing.md, marginBottom: spacing.md },
  row: {
    minHeight: 62,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md - 1,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radius.lg,
  },
  rowText: { flex: 1 },
});
