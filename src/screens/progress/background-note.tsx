import BellOff from 'lucide-react-native/icons/bell-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useSnapshot } from 'valtio';

import { useServices } from '../../services/services-context';
import { useStores } from '../../stores/stores-context';
import { Button } from '../../ui/components/button';
import { Text } from '../../ui/components/text';
import { strings } from '../../ui/strings';
import { spacing } from '../../ui/theme';
import { NoteCard } from '../job/note-card';
import { useActionRunner } from '../shared/use-action-runner';
import { useAppStateListener } from '../shared/use-app-state-listener';

/** Says what happens on this phone when the user leaves the app. */
export function BackgroundNote() {
  const { canRunInBackground, canPostNotifications } = useSnapshot(useStores().activeJob.state);

  if (canRunInBackground === null) {
    return null;
  }
  if (!canRunInBackground) {
    return (
      <NoteCard
        tone="warning"
        icon={Smartphone}
        title={strings.progress.keepOpenTitle}
        message={strings.progress.keepOpenMessage}
      />
    );
  }
  if (!canPostNotifications) {
    return <NotificationsOffNote />;
  }
  return (
    <Text variant="caption" color="textMuted" isCentered style={styles.caption}>
      {strings.progress.canLeave}
    </Text>
  );
}

function NotificationsOffNote() {
  const { permissions } = useServices();
  const { activeJob } = useStores();
  const runAction = useActionRunner();
  const isInSettingsRef = useRef(false);

  function openSettings(): void {
    isInSettingsRef.current = true;
    runAction(permissions.openSystemSettings());
  }

  async function refreshPermission(): Promise<void> {
    const canPostNotifications = await permissions.requestNotificationPermission();
    activeJob.updateCapabilities({ canPostNotifications });
  }

  // Not on every return, because the request can show the system prompt again.
  useAppStateListener('foreground', () => {
    if (isInSettingsRef.current) {
      isInSettingsRef.current = false;
      runAction(refreshPermission());
    }
  });

  return (
    <NoteCard
      tone="neutral"
      icon={BellOff}
      title={strings.progress.notificationsOffTitle}
      message={strings.progress.notificationsOffMessage}
      action={
        <Button
          label={strings.common.openSettings}
          variant="secondary"
          isCompact
          onPress={openSettings}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  caption: { paddingHorizontal: spacing.xl, paddingVertical: spacing.xs },
});
