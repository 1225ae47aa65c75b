import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../ui/components/text';
import { Touchable } from '../../ui/components/touchable';
import { sizes, spacing, useColors } from '../../ui/theme';

interface SettingsRowProps {
  icon: LucideIcon;
  label: string;
  value?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function SettingsRow({
  icon: Icon,
  label,
  value,
  isDestructive = false,
  isDisabled = false,
  onPress,
}: SettingsRowProps) {
  const colors = useColors();
  const destructiveColor = isDisabled ? 'textMuted' : 'danger';

  return (
    <Touchable disabled={isDisabled} onPress={onPress} style={styles.row}>
      <Icon color={colors[isDestructive ? destructiveColor : 'textMuted']} size={sizes.icon} />
      <View style={styles.text}>
        <Text weight="medium" color={isDestructive ? destructiveColor : 'text'}>
          {label}
        </Text>
        {value !== undefined && <Text color="textMuted">{value}</Text>}
      </View>
      {!isDestructive && <ChevronRight color={colors.textMuted} size={sizes.icon} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  // With large text, the value wraps below the label.
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
