import { router } from 'expo-router';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import Settings from 'lucide-react-native/icons/settings';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../ui/components/icon-button';
import { Logo } from '../../ui/components/logo';
import { Text } from '../../ui/components/text';
import { strings } from '../../ui/strings';
import { sizes, spacing } from '../../ui/theme';

export function HomeHeader() {
  return (
    <View style={styles.header}>
      <Logo size={32} />
      <Text variant="heading" allowFontScaling={false} style={styles.wordmark}>
        {strings.common.appName}
      </Text>
      <IconButton
        icon={RotateCcwClock}
        label={strings.history.title}
        onPress={() => router.navigate('/history')}
      />
      <IconButton
        icon={Settings}
        label={strings.settings.title}
        onPress={() => router.navigate('/settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
  },
  wordmark: { flex: 1, fontSize: 20, lineHeight: 26 },
});
