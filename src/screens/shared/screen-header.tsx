import type { LucideIcon } from 'lucide-react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useScreenCloser } from './use-screen-closer';
import { IconButton } from '../../ui/components/icon-button';
import { Text } from '../../ui/components/text';
import { strings } from '../../ui/strings';
import { sizes, spacing } from '../../ui/theme';

const MAX_FONT_SCALE = 1.3;

interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  backIcon?: LucideIcon;
  backLabel?: string;
  /** Shown at the trailing edge. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  backIcon = ChevronLeft,
  backLabel = strings.common.back,
  children,
}: ScreenHeaderProps) {
  const closeScreen = useScreenCloser();

  return (
    <View style={styles.header}>
      <IconButton icon={backIcon} label={backLabel} onPress={closeScreen} />
      <View style={styles.title}>
        {title !== undefined && (
          <Text variant="heading" role="heading" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {title}
          </Text>
        )}
        {subtitle !== undefined && (
          <Text variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
  },
  title: { flex: 1 },
});
