import { StyleSheet } from 'react-native';

import { MAX_COLUMN_WIDTH, PAGE_MARGIN } from '@/hooks/useLayout';

export const MIN_TARGET = 44;
export const CARD_PADDING = 14;
export const CARD_RADIUS = 16;

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  centeredText: { textAlign: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  /** Items at both ends, on separate lines when they do not fit on one. */
  spreadRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 10,
  },
  stack: { gap: 12 },
  column: {
    width: '100%',
    maxWidth: MAX_COLUMN_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: PAGE_MARGIN,
  },
  /** One row of a card. */
  cell: {
    minHeight: 52,
    justifyContent: 'center',
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 8,
  },
  /** Free content of a card. */
  panel: { padding: CARD_PADDING, gap: 8 },
  target: {
    minWidth: MIN_TARGET,
    minHeight: MIN_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
