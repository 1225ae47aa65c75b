import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing, useColors } from '../theme';
import { StatusRing } from './status-ring';
import { Text } from './text';

interface MessageViewProps {
  illustration: ReactNode;
  title: string;
  message: string;
  /** The actions, pinned to the bottom. */
  children: ReactNode;
}

/** Fills a screen that is empty or has failed, and offers what to do next. */
export function MessageView({ illustration, title, message, children }: MessageViewProps) {
  return (
    <>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.body}>
        {illustration}
        <Text variant="title" role="heading" isCentered style={styles.title}>
          {title}
        </Text>
        <Text color="textMuted" isCentered>
          {message}
        </Text>
      </ScrollView>
      <View style={styles.actions}>{children}</View>
    </>
  );
}

/** The usual `illustration`: an icon inside an empty status ring. */
export function RingIcon({ icon: Icon }: { icon: LucideIcon }) {
  const colors = useColors();

  return (
    <StatusRing diameter={132} strokeWidth={6} segmentCount={3} fraction={0}>
      <Icon color={colors.textMuted} size={44} />
    </StatusRing>
  );
}

const styles = StyleSheet.create({
  body: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  title: { marginTop: spacing.lg },
  actions: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingTop: spacing.sm },
});
