import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, useColors } from '../theme';
import type { SheetProps } from './sheet';
import { Sheet } from './sheet';
import { Text } from './text';

interface MessageSheetProps extends SheetProps {
  illustration: ReactNode;
  title: string;
  message: string;
}

/** Asks for a confirmation or explains a failure. Its children are the buttons. */
export function MessageSheet({
  illustration,
  title,
  message,
  children,
  ...sheetProps
}: MessageSheetProps) {
  return (
    <Sheet {...sheetProps}>
      <View style={styles.body}>
        {illustration}
        <Text variant="heading" role="heading" isCentered style={styles.title}>
          {title}
        </Text>
        <Text color="textMuted" isCentered>
          {message}
        </Text>
      </View>
      <View style={styles.actions}>{children}</View>
    </Sheet>
  );
}

/** The `illustration` of a sheet that has no picture to show. */
export function SheetIcon({ icon: Icon, tone }: { icon: LucideIcon; tone: 'warning' | 'danger' }) {
  const colors = useColors();

  return (
    <View style={[styles.icon, { backgroundColor: colors[`${tone}Surface`] }]}>
      <Icon color={colors[tone]} size={28} />
    </View>
  );
}

const styles = StyleSheet.create({
  body: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.xl,
  },
  title: { marginTop: spacing.sm },
  actions: { gap: spacing.md, marginTop: spacing.xl },
  icon: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
