import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import { ScrollView } from 'react-native';

import { ClearHistoryRow } from './clear-history-row';
import { DefaultsForm } from './defaults-form';
import { SettingsRow } from './settings-row';
import { SettingsSection } from './settings-section';
import { Screen, useBottomInset } from '../../ui/components/screen';
import { strings } from '../../ui/strings';
import { ScreenHeader } from '../shared/screen-header';

export function SettingsScreen() {
  const bottomInset = useBottomInset();

  return (
    <Screen hasBottomInset={false}>
      <ScreenHeader title={strings.settings.title} />
      <ScrollView contentContainerStyle={{ paddingBottom: bottomInset }}>
        <SettingsSection title={strings.settings.defaultsHeading}>
          <DefaultsForm />
        </SettingsSection>
        <SettingsSection title={strings.settings.storageHeading}>
          <ClearHistoryRow />
        </SettingsSection>
        <SettingsSection title={strings.settings.appHeading}>
          <SettingsRow
            icon={Info}
            label={strings.about.title}
            onPress={() => router.navigate('/about')}
          />
        </SettingsSection>
      </ScrollView>
    </Screen>
  );
}
