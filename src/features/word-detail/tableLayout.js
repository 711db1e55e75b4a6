import {StyleSheet} from 'react-native';
import {TEXT_STYLES} from '../../theme/index.js';
import {useTextMetrics} from './useTextMetrics.js';

// The two insets add up to a card's padding; the outline of a cell lies between them.
export const CELL_INSET = 6;
const ROW_INSET = 10;
export const CELL_BORDER_WIDTH = 1.5;
export const MIN_LABEL_WIDTH = 96;

export const tableStyles = StyleSheet.create({
  row: {paddingHorizontal: ROW_INSET, paddingVertical: 6},
  columns: {flexDirection: 'row', alignItems: 'center'},
  column: {flex: 1},
  text: {paddingHorizontal: CELL_INSET},
});

/**
 * Returns {rowWidth, cellWidth, lineWidth, fontScale}. A column of cellWidth keeps
 * every word of cells unbroken, and one of lineWidth every form with its prefix.
 */
export function useTableMetrics(cells) {
  const {contentWidth, fontScale, estimateLineWidth, estimateWordWidth} =
    useTextMetrics();
  const {fontSize} = TEXT_STYLES.estonianBody;
  const lines = cells.flatMap(cell =>
    cell.forms.map(({prefix = '', value}) => `${prefix} ${value}`.trim()),
  );
  const lineWidths = lines.map(line => estimateLineWidth(line, fontSize));
  return {
    rowWidth: contentWidth - 2 * ROW_INSET,
    cellWidth: estimateWordWidth(lines, fontSize) + 2 * CELL_INSET,
    lineWidth: Math.max(0, ...lineWidths) + 2 * CELL_INSET,
    fontScale,
  };
}
