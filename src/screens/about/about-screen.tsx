import Constants from 'expo-constants';
import FileCheck from 'lucide-react-native/icons/file-check';
import Heart from 'lucide-react-native/icons/heart';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Logo } from '../../ui/components/logo';
import { Screen, useBottomInset } from '../../ui/components/screen';
import { Text } from '../../ui/components/text';
import { strings } from '../../ui/strings';
import { radius, sizes, spacing, useColors } from '../../ui/theme';
import { ScreenHeader } from '../shared/screen-header';

const FACTS = [
  { icon: Smartphone, ...strings.about.processing },
  { icon: MapPinOff, ...strings.about.location },
  { icon: FileCheck, ...strings.about.access },
  { icon: Heart, ...strings.about.price },
];

export function AboutScreen() {
  const colors = useColors();
  const bottomInset = useBottomInset();
  const version = Constants.expoConfig?.version;

  return (
    <Screen hasBottomInset={false}>
      <ScreenHeader title={strings.about.title} />
      <ScrollView contentContainerStyle={{ paddingBottom: bottomInset }}>
        <View style={styles.identity}>
          <Logo size={96} />
          <Text variant="title" style={styles.appName}>
            {strings.common.appName}
          </Text>
          {version !== undefined && (
            <Text variant="caption" color="textMuted">
              {strings.about.formatVersion(version)}
            </Text>
          )}
        </View>
        <View style={[styles.card, { backgroundColor: colors.surface }]}>
          {FACTS.map(({ icon: Icon, title, description }) => (
            <View key={title} accessible style={styles.fact}>
              <Icon color={colors.accent} size={sizes.icon} />
              <View style={styles.factText}>
                <Text weight="semibold">{title}</Text>
                <Text variant="caption" color="textMuted">
                  {description}
                </Text>
              </View>
            </View>
          ))}
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.xxl },
  appName: { marginTop: spacing.sm },
  card: {
    gap: spacing.xl,
    marginHorizontal: spacing.screen,
    padding: spacing.lg,
    borderRadius: radius.card,
  },
  fact: { flexDirection: 'row', gap: spacing.md },
  factText: { flex: 1, gap: 2 },
});
