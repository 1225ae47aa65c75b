import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet, View } from 'react-native';

import { RowDetails } from './row-details';
import type { HistoryEntry } from '../../model/history-entry';
import { IconButton } from '../../ui/components/icon-button';
import { Touchable } from '../../ui/components/touchable';
import { strings } from '../../ui/strings';
import { radius, spacing, useColors } from '../../ui/theme';
import { JobThumbnail } from '../shared/job-thumbnail';
import { getJobHref } from '../shared/navigation';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: strings.common.delete }];

interface HistoryRowProps {
  entry: HistoryEntry;
  /** Adds a Delete button, for users who cannot swipe or long-press. */
  isEditing: boolean;
  isDisabled: boolean;
  onRequestDeletion: () => void;
}

export function HistoryRow({ entry, isEditing, isDisabled, onRequestDeletion }: HistoryRowProps) {
  const colors = useColors();

  return (
    <View style={[styles.row, { backgroundColor: colors.surface }]}>
      <Touchable
        disabled={isDisabled}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={onRequestDeletion}
        onPress={() => router.navigate(getJobHref(entry.job.id))}
        onLongPress={onRequestDeletion}
        style={styles.link}
      >
        <JobThumbnail jobId={entry.job.id} size={56} />
        <RowDetails entry={entry} hasStatus={!isEditing} />
      </Touchable>
      {isEditing && (
        <IconButton
          icon={Trash}
          label={strings.history.formatDeleteLabel(entry.job)}
          variant="danger"
          onPress={onRequestDeletion}
          style={styles.deleteButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.screen,
    borderRadius: radius.card,
  },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    paddingRight: spacing.md,
  },
  deleteButton: { marginRight: spacing.md },
});
