import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/index.js';
import {ESTONIAN_TERMS} from '../../linguistics/paradigm/estonianGrammarTerms.js';
import {capitalizeLabel} from './capitalizeLabel.js';
import FormCell from './FormCell.js';
import FormRowLabel from './FormRowLabel.js';
import {MIN_LABEL_WIDTH, tableStyles, useTableMetrics} from './tableLayout.js';
import {useGrammarLabels} from './useGrammarLabels.js';
import WrappingRow from './WrappingRow.js';

// Puts each singular person beside its plural: ma and me, sa and te, ta and nad.
function pairPersonCells(cells) {
  const pluralOffset = cells.length / 2;
  return cells
    .slice(0, pluralOffset)
    .map((cell, index) => [cell, cells[index + pluralOffset]]);
}

/** One mood or tense of a verb: a group from buildVerbTable. */
const VerbGroup = ({
  group: {category, personCells, rows},
  lemma,
  markedCode,
}) => {
  const {getCategoryLabel, getCategoryExplanation} = useGrammarLabels();
  const {rowWidth, lineWidth} = useTableMetrics(personCells);
  const {cellWidth, fontScale} = useTableMetrics(rows.map(row => row.cell));
  const hasPersonColumns = 2 * lineWidth <= rowWidth;
  const isLabelBeside =
    2 * Math.max(cellWidth, MIN_LABEL_WIDTH * fontScale) <= rowWidth;
  const personRows = hasPersonColumns
    ? pairPersonCells(personCells)
    : personCells.map(cell => [cell]);
  const cellProps = {lemma, markedCode};

  return (
    <View style={[tableStyles.row, styles.group]}>
      <View style={[tableStyles.text, styles.heading]}>
        <WrappingRow style={styles.titleRow}>
          <AppText role="heading" variant="bodyStrong">
            {capitalizeLabel(getCategoryLabel(category))}
          </AppText>
          <AppText variant="estonianSecondary" color="secondaryText">
            {ESTONIAN_TERMS[category]}
          </AppText>
        </WrappingRow>
        <AppText variant="caption" color="secondaryText">
          {getCategoryExplanation(category)}
        </AppText>
      </View>
      {personRows.map((cells, rowIndex) => (
        <View key={rowIndex} style={styles.personRow}>
          {cells.map((cell, columnIndex) => (
            <FormCell
              key={columnIndex}
              cell={cell}
              style={tableStyles.column}
              {...cellProps}
            />
          ))}
        </View>
      ))}
      {rows.map(row => (
        <View
          key={row.category}
          style={[isLabelBeside && tableStyles.columns, styles.labelledRow]}>
          <FormRowLabel
            category={row.category}
            style={isLabelBeside && tableStyles.column}
          />
          <FormCell
            cell={row.cell}
            style={isLabelBeside && tableStyles.column}
            {...cellProps}
          />
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  group: {paddingVertical: 12},
  heading: {marginBottom: 4},
  titleRow: {alignItems: 'baseline', rowGap: 0},
  personRow: {flexDirection: 'row'},
  labelledRow: {marginTop: 6},
});

export default VerbGroup;
