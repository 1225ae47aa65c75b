import { StyleSheet, View } from 'react-native';

import { ModeArtwork } from './mode-artwork';
import type { Mode } from '../../model/export-options';
import { useServices } from '../../services/services-context';
import { Text } from '../../ui/components/text';
import { Touchable } from '../../ui/components/touchable';
import { strings } from '../../ui/strings';
import { radius, spacing, useColors } from '../../ui/theme';
import { useSourcePicker } from '../shared/use-source-picker';

export function ModeCard({ mode, hasDescription }: { mode: Mode; hasDescription: boolean }) {
  const colors = useColors();
  const { haptics } = useServices();
  const pickSource = useSourcePicker();
  const name = strings.common.modeNames[mode];
  const description = strings.home.modeDescriptions[mode];

  function selectMode(): void {
    haptics.playEffect('selection');
    pickSource(mode);
  }

  return (
    <Touchable
      aria-label={name}
      accessibilityHint={description}
      onPress={selectMode}
      style={[styles.card, { backgroundColor: colors.surface }]}
    >
      <ModeArtwork mode={mode} />
      <View style={styles.text}>
        <Text variant="heading">{name}</Text>
        {hasDescription && (
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: spacing.xs, padding: spacing.sm, borderRadius: radius.card },
  text: { gap: 2, padding: 6 },
});
