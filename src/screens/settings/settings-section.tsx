import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionHeading } from '../../ui/components/section-heading';
import { radius, spacing, useColors } from '../../ui/theme';

export function SettingsSection({ title, children }: { title: string; children: ReactNode }) {
  const colors = useColors();

  return (
    <>
      <SectionHeading title={title} />
      <View style={[styles.card, { backgroundColor: colors.surface }]}>{children}</View>
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: spacing.screen,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.card,
  },
});
