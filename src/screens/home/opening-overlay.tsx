import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import type { Mode } from '../../model/export-options';
import { getSourceKind } from '../../model/export-options';
import { Text } from '../../ui/components/text';
import { strings } from '../../ui/strings';
import { radius, spacing, TRANSITION_MS, useColors } from '../../ui/theme';

/** The time that the system picker takes to cover Home. */
const PICKER_TRANSITION_MS = 400;

/** Mounted as the system picker opens. It is not a Modal, which would block that picker on iOS. */
export function OpeningOverlay({ mode }: { mode: Mode }) {
  const colors = useColors();
  const title = strings.home.openingTitles[getSourceKind(mode)];

  return (
    <Animated.View
      entering={FadeIn.delay(PICKER_TRANSITION_MS).duration(TRANSITION_MS)}
      style={[StyleSheet.absoluteFill, styles.scrim, { backgroundColor: colors.scrim }]}
    >
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-busy
        style={[styles.card, { backgroundColor: colors.surface }]}
      >
        <ActivityIndicator aria-hidden size="large" color={colors.accent} style={styles.spinner} />
        <Text variant="heading" isCentered>
          {title}
        </Text>
        <Text color="textMuted" isCentered>
          {strings.home.openingMessage}
        </Text>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  scrim: { alignItems: 'center', justifyContent: 'center' },
  card: { width: 280, gap: spacing.sm, padding: spacing.xl, borderRadius: radius.sheet },
  spinner: { marginVertical: spacing.sm },
});
