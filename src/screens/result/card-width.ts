import { spacing } from '../../ui/theme';

export const CARD_GAP = spacing.md;

/** A card that the edge cuts by less than this looks whole. */
const MIN_HIDDEN_WIDTH = spacing.lg;
const MIN_VISIBLE_WIDTH = spacing.xl;

/** Returns the largest width at which the row's edge cuts through a card, to show that it scrolls. */
export function computeCardWidth(maxCardWidth: number, rowWidth: number): number {
  const availableWidth = rowWidth - spacing.screen;
  const fittingCount = (availableWidth + CARD_GAP + MIN_HIDDEN_WIDTH) / (maxCardWidth + CARD_GAP);
  const wholeCardCount = Math.max(1, Math.floor(fittingCount));
  return Math.min(maxCardWidth, (availableWidth - MIN_VISIBLE_WIDTH) / wholeCardCount - CARD_GAP);
}
