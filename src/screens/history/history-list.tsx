import { useState } from 'react';
import type { ListRenderItemInfo } from 'react-native';
import { FlatList } from 'react-native';
import { useSnapshot } from 'valtio';

import { SwipeableRow } from './swipeable-row';
import type { HistoryEntry } from '../../model/history-entry';
import { useStores } from '../../stores/stores-context';
import { useBottomInset } from '../../ui/components/screen';
import { SectionHeading } from '../../ui/components/section-heading';
import { isSameDay } from '../../ui/date-formatters';
import { strings } from '../../ui/strings';
import { useActionRunner } from '../shared/use-action-runner';

/** Fills the tallest phone. */
const INITIAL_ROW_COUNT = 12;
/** In screen heights. Each row has gesture handlers, so fewer stay mounted than the default 21. */
const WINDOW_SIZE = 7;

interface HistoryListProps {
  isEditing: boolean;
  onRequestDeletion: (entry: HistoryEntry) => void;
}

export function HistoryList({ isEditing, onRequestDeletion }: HistoryListProps) {
  const { history } = useStores();
  const { entries } = useSnapshot(history.state);
  const bottomInset = useBottomInset();
  const runAction = useActionRunner();
  const [swipedJobId, setSwipedJobId] = useState<string | null>(null);

  function renderEntry({ item: entry, index }: ListRenderItemInfo<HistoryEntry>) {
    const date = new Date(entry.job.createdAt);
    const newerJob = entries[index - 1]?.job;
    const startsDay = newerJob === undefined || !isSameDay(date, new Date(newerJob.createdAt));

    return (
      <>
        {startsDay && <SectionHeading title={strings.history.formatDayHeading(date, new Date())} />}
        <SwipeableRow
          entry={entry}
          isEditing={isEditing}
          canStayOpen={!isEditing && entry.job.id === swipedJobId}
          onOpen={setSwipedJobId}
          onRequestDeletion={onRequestDeletion}
        />
      </>
    );
  }

  return (
    <FlatList
      testID="history-list"
      data={entries}
      keyExtractor={(entry) => entry.job.id}
      renderItem={renderEntry}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={WINDOW_SIZE}
      onEndReached={() => runAction(history.loadNextPage())}
      onEndReachedThreshold={1}
      onScrollBeginDrag={() => setSwipedJobId(null)}
      contentContainerStyle={{ paddingBottom: bottomInset }}
    />
  );
}
