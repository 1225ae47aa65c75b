import Trash from 'lucide-react-native/icons/trash';
import { memo, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { HistoryRow } from './history-row';
import type { HistoryEntry } from '../../model/history-entry';
import { Text } from '../../ui/components/text';
import { Touchable } from '../../ui/components/touchable';
import { strings } from '../../ui/strings';
import { radius, sizes, spacing, useColors } from '../../ui/theme';

/** Wider than any phone, so that a closed row leaves a rightward drag to the iOS back swipe. */
const UNREACHABLE_DRAG_OFFSET = 10_000;
const MAX_FONT_SCALE = 1.5;

interface SwipeableRowProps {
  entry: HistoryEntry;
  isEditing: boolean;
  /** An open row closes when this turns false. */
  canStayOpen: boolean;
  onOpen: (jobId: string) => void;
  onRequestDeletion: (entry: HistoryEntry) => void;
}

/** A History row that a leftward swipe opens, to show Delete. */
export const SwipeableRow = memo(function SwipeableRow({
  entry,
  isEditing,
  canStayOpen,
  onOpen,
  onRequestDeletion,
}: SwipeableRowProps) {
  const colors = useColors();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => {
    if (isOpen && !canStayOpen) {
      swipeableRef.current?.close();
    }
  }, [isOpen, canStayOpen]);

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={!isEditing}
      dragOffsetFromLeftEdge={isOpen ? undefined : UNREACHABLE_DRAG_OFFSET}
      overshootFriction={8}
      onSwipeableOpenStartDrag={() => {
        setIsOpen(true);
        onOpen(entry.job.id);
      }}
      onSwipeableWillClose={() => setIsOpen(false)}
      containerStyle={styles.container}
      renderRightActions={() => (
        <Touchable
          aria-hidden={!isOpen}
          disabled={!isOpen}
          onPress={() => {
            swipeableRef.current?.close();
            onRequestDeletion(entry);
          }}
          style={[styles.deleteButton, { backgroundColor: colors.dangerSurface }]}
        >
          <Trash color={colors.danger} size={sizes.icon} />
          <Text variant="label" color="danger" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {strings.common.delete}
          </Text>
        </Touchable>
      )}
    >
      <HistoryRow
        entry={entry}
        isEditing={isEditing}
        isDisabled={isOpen}
        onRequestDeletion={() => onRequestDeletion(entry)}
      />
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  container: { marginBottom: spacing.sm },
  deleteButton: {
    width: 76,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    // The row's own margin would leave a gap twice as wide as that between rows.
    marginLeft: -spacing.sm,
    marginRight: spacing.screen,
    borderRadius: radius.card,
  },
});
