import {StyleSheet} from 'react-native';
import {TEXT_STYLES} from '../../theme/index.js';
import {useTextMetrics} from './useTextMetrics.js';

// The two insets add up to a card's padding; the outline of a cell lies between them.
export const CELL_INSET = 6;
const ROW_INSET = 10;
export const CELL_BORDER_WIDTH = 1.5;

export const tableStyles = StyleSheet.create({
  row: {paddingHorizontal: ROW_INSET, paddingVertical: 6},
  columns: {flexDirection: 'row', alignItems: 'center'},
  column: {flex: 1},
  text: {paddingHorizontal: CELL_INSET},
});

/** Returns {rowWidth, cellWidth, fontScale}; cellWidth keeps every word of cells unbroken. */
export function useTableMetrics(cells) {
  const {contentWidth, fontScale, estimateWordWidth} = useTextMetrics();
  const values = cells.flatMap(cell => cell.forms.map(form => form.value));
  const wordWidth = estimateWordWidth(
    values,
    TEXT_STYLES.estonianBody.fontSize,
  );
  return {
    rowWidth: contentWidth - 2 * ROW_INSET,
    cellWidth: wordWidth + 2 * CELL_INSET,
    fontScale,
  };
}
