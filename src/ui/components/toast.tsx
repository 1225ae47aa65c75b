import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ToastConfig, ToastConfigParams } from 'react-native-toast-message';
import Toast from 'react-native-toast-message';

import { radius, sizes, spacing, useColors } from '../theme';
import { Button } from './button';
import { Text } from './text';

const VISIBILITY_MS = 3000;
const VISIBILITY_WITH_ACTION_MS = 7000;

interface ToastContent {
  tone: 'success' | 'error';
  message: string;
  action?: { label: string; onPress: () => void };
}

export function showToast(content: ToastContent): void {
  AccessibilityInfo.announceForAccessibility(content.message);
  Toast.show({
    type: 'app',
    props: content,
    visibilityTime: content.action ? VISIBILITY_WITH_ACTION_MS : VISIBILITY_MS,
  });
}

const toastConfig: ToastConfig = {
  app: ({ props, isVisible }: ToastConfigParams<ToastContent>) => (
    <ToastCard {...props} isVisible={isVisible} />
  ),
  // The library renders this type, off screen, until the first toast.
  success: () => null,
};

/** Renders the toasts, at the top so that they never cover the pinned primary action. */
export function ToastHost() {
  return <Toast config={toastConfig} topOffset={0} />;
}

function ToastCard({ tone, message, action, isVisible }: ToastContent & { isVisible: boolean }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();

  return (
    <View
      aria-hidden={!isVisible}
      style={[
        styles.card,
        {
          marginTop: insets.top + spacing.xs,
          backgroundColor: colors.surface,
          borderColor: colors.border,
        },
      ]}
    >
      {tone === 'success' ? (
        <CircleCheck color={colors.accent} size={sizes.icon} />
      ) : (
        <CircleAlert color={colors.danger} size={sizes.icon} />
      )}
      <Text weight="medium" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Button
          label={action.label}
          isCompact
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: sizes.button,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.card,
    boxShadow: '0 8px 24px rgba(0, 0, 0, 0.25)',
  },
  message: { flex: 1 },
});
