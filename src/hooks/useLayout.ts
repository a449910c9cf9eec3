import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const PAGE_MARGIN = 16;
export const MAX_COLUMN_WIDTH = 680;
const TWO_COLUMN_MIN_WIDTH = 800;

/** Returns whether two columns fit, and the width of the cards in a column. */
export function useLayout() {
  const { left, right } = useSafeAreaInsets();
  const width = useWindowDimensions().width - left - right;
  const hasTwoColumns = width >= TWO_COLUMN_MIN_WIDTH;
  const columnWidth = Math.min(hasTwoColumns ? width / 2 : width, MAX_COLUMN_WIDTH);
  return { hasTwoColumns, cardWidth: Math.floor(columnWidth) - 2 * PAGE_MARGIN };
}
