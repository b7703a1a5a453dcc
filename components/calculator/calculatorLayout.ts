import { createContext, use } from 'react';

import { MAX_CONTENT_WIDTH, MIN_KEY_SIZE, SPACING } from '../../constants/spacing';
import { LARGE_TEXT_SCALE } from '../../constants/typography';

/** The window inside its safe area. */
interface Viewport {
  width: number;
  height: number;
  fontScale: number;
}

export interface CalculatorLayout {
  isTablet: boolean;
  /** A short window has a two-row keypad. */
  isShort: boolean;
  /** A dense layout trims the header, the key gaps and the result to save height. */
  isDense: boolean;
  hasTwoColumns: boolean;
  /** Whether a card stacks the parts that it otherwise shows side by side. */
  isStacked: boolean;
  actionsPosition: 'header' | 'pinned' | 'scrolling';
  hasPinnedNotice: boolean;
  contentWidth: number;
  /** The width inside a card's padding. */
  cardContentWidth: number;
  cardPadding: { paddingHorizontal: number; paddingVertical: number };
  keypadWidth: number;
  keyHeight: number;
  keyGap: number;
  /** The preferred scale of dates, results and key labels: the font scale, increased on a tablet. */
  displayScale: number;
  headerScale: number;
}

const MAX_SHORT_HEIGHT = 520;
const MIN_TWO_ROW_KEYPAD_WIDTH = 7 * MIN_KEY_SIZE + 6 * SPACING.sm + 2 * SPACING.lg;
const MIN_TWO_COLUMN_WIDTH = 560;
const MAX_TWO_COLUMN_WIDTH = 1080;
const MIN_TABLET_SIDE = 680;
const MIN_INLINE_CARD_WIDTH = 290;
const MIN_HEADER_ACTIONS_WIDTH = 640;
const MAX_DENSE_HEIGHT = 680;
const MIN_PINNED_ACTIONS_HEIGHT = 640;
const TABLET_SCALE = 1.4;

function getActionsPosition(
  { width, height, fontScale }: Viewport,
  isShort: boolean,
): CalculatorLayout['actionsPosition'] {
  if (isShort) return width / fontScale >= MIN_HEADER_ACTIONS_WIDTH ? 'header' : 'scrolling';
  const fitsOneRow = fontScale <= LARGE_TEXT_SCALE || width >= MIN_TABLET_SIDE;
  return fitsOneRow && height >= MIN_PINNED_ACTIONS_HEIGHT ? 'pinned' : 'scrolling';
}

/** Keys grow with their labels, as long as the keypad leaves room for a result. */
function getKeyHeight({ width, height, fontScale }: Viewport, isShort: boolean): number {
  const baseHeight = Math.max(MIN_KEY_SIZE, Math.min(height * 0.073, width * 0.2));
  const preferredHeight = baseHeight * (1 + (fontScale - 1) / 4);
  const maxHeight = height * (isShort ? 0.16 : 0.106);
  return Math.round(Math.max(MIN_KEY_SIZE, Math.min(preferredHeight, maxHeight)));
}

export function getCalculatorLayout(viewport: Viewport): CalculatorLayout {
  const { width, height, fontScale } = viewport;
  const isTablet = Math.min(width, height) >= MIN_TABLET_SIDE;
  const isShort = height <= MAX_SHORT_HEIGHT && width >= MIN_TWO_ROW_KEYPAD_WIDTH;
  const isDense = height < MAX_DENSE_HEIGHT;
  const hasTwoColumns = width > height && width >= MIN_TWO_COLUMN_WIDTH;
  const displayScale = fontScale * (isTablet ? TABLET_SCALE : 1);

  const contentWidth = Math.min(
    width - 2 * SPACING.lg,
    hasTwoColumns ? MAX_TWO_COLUMN_WIDTH : MAX_CONTENT_WIDTH,
  );
  const columnWidth = hasTwoColumns ? (contentWidth - SPACING.sm) / 2 : contentWidth;
  const cardPadding = isTablet
    ? { paddingHorizontal: SPACING.xl, paddingVertical: SPACING.xl }
    : { paddingHorizontal: SPACING.lg, paddingVertical: 10 };
  const cardContentWidth = columnWidth - 2 * cardPadding.paddingHorizontal;

  return {
    isTablet,
    isShort,
    isDense,
    hasTwoColumns,
    isStacked: cardContentWidth / displayScale < MIN_INLINE_CARD_WIDTH,
    actionsPosition: getActionsPosition(viewport, isShort),
    hasPinnedNotice: !isDense && fontScale <= LARGE_TEXT_SCALE,
    contentWidth,
    cardContentWidth,
    cardPadding,
    keypadWidth: isShort ? contentWidth : Math.min(contentWidth, MAX_CONTENT_WIDTH),
    keyHeight: getKeyHeight(viewport, isShort),
    keyGap: isDense ? 6 : SPACING.sm,
    displayScale,
    headerScale: Math.min(
      Math.max(fontScale, isTablet ? 1.2 : 1),
      isShort ? 1.15 : 1.5,
      width / 320,
    ),
  };
}

export const CalculatorLayoutContext = createContext<CalculatorLayout | null>(null);

export function useCalculatorLayout(): CalculatorLayout {
  const layout = use(CalculatorLayoutContext);
  if (!layout) throw new Error('useCalculatorLayout must be called under CalculatorScreen');
  return layout;
}
