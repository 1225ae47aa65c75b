import { router } from 'expo-router';
import Images from 'lucide-react-native/icons/images';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSnapshot } from 'valtio';

import { HistoryList } from './history-list';
import { useJobDeletion } from './use-job-deletion';
import { useServices } from '../../services/services-context';
import { useStores } from '../../stores/stores-context';
import { Button } from '../../ui/components/button';
import { MessageView, RingIcon } from '../../ui/components/message-view';
import { Screen } from '../../ui/components/screen';
import { strings } from '../../ui/strings';
import { DeleteJobSheet } from '../shared/delete-job-sheet';
import { ScreenHeader } from '../shared/screen-header';

export function HistoryScreen() {
  const { logError } = useServices();
  const { history } = useStores();
  const { jobCount, storedBytes } = useSnapshot(history.state);
  const [isEditing, setIsEditing] = useState(false);
  const { requestDeletion, sheetProps } = useJobDeletion();

  // Drops the further pages on leaving, so that History always opens with one page to render.
  useEffect(() => {
    return () => {
      history.loadFirstPage().catch((error: unknown) => logError('loadFirstPage failed', error));
    };
  }, [history, logError]);

  return (
    <Screen hasBottomInset={jobCount === 0}>
      {jobCount === 0 ? (
        <EmptyHistory />
      ) : (
        <>
          <ScreenHeader
            title={strings.history.title}
            subtitle={strings.history.formatStoredSize(storedBytes)}
          >
            <Button
              label={isEditing ? strings.history.finishEditing : strings.history.edit}
              variant={isEditing ? 'primary' : 'secondary'}
              isCompact
              onPress={() => setIsEditing(!isEditing)}
              style={styles.editButton}
            />
          </ScreenHeader>
          <HistoryList isEditing={isEditing} onRequestDeletion={requestDeletion} />
        </>
      )}
      {sheetProps && <DeleteJobSheet {...sheetProps} />}
    </Screen>
  );
}

function EmptyHistory() {
  return (
    <>
      <ScreenHeader title={strings.history.title} />
      <MessageView
        illustration={<RingIcon icon={Images} />}
        title={strings.history.emptyTitle}
        message={strings.history.emptyMessage}
      >
        <Button label={strings.history.getStarted} onPress={() => router.dismissTo('/')} />
      </MessageView>
    </>
  );
}

const styles = StyleSheet.create({
  editButton: { minWidth: 64 },
});
