import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { EditorSession } from '../../../stores/editor-session';
import { Text } from '../../../ui/components/text';
import { Touchable } from '../../../ui/components/touchable';
import { strings } from '../../../ui/strings';
import { radius, sizes, spacing, useColors } from '../../../ui/theme';
import { TargetAppSheet } from '../../shared/target-app-sheet';
import { useOptions } from '../use-options';

const HEIGHT = 36;
const MAX_FONT_SCALE = 1.2;

/** The "For" control and its sheet. */
export function TargetAppButton({ session }: { session: EditorSession }) {
  const colors = useColors();
  const { targetApp } = useOptions(session).options;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Touchable
        aria-label={strings.editor.formatTargetApp(targetApp)}
        aria-expanded={isSheetOpen}
        hitSlop={(sizes.touchTarget - HEIGHT) / 2}
        onPress={() => setIsSheetOpen(true)}
        style={[styles.button, { backgroundColor: colors.surface }]}
      >
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {strings.editor.targetAppPrefix}
        </Text>
        <Text variant="caption" weight="semibold" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {strings.editor.shortTargetAppNames[targetApp]}
        </Text>
        <ChevronDown color={colors.text} size={sizes.iconSmall} />
      </Touchable>
      <TargetAppSheet
        isOpen={isSheetOpen}
        selectedApp={targetApp}
        onSelect={(selectedApp) => session.updateOptions({ targetApp: selectedApp })}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
  },
});
