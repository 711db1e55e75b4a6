import {Fragment, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText, Card, Divider} from '../../components/index.js';
import {capitalizeLabel} from './capitalizeLabel.js';
import ExpandButton from './ExpandButton.js';
import FormCell from './FormCell.js';
import FormRowLabel from './FormRowLabel.js';
import {MIN_LABEL_WIDTH, tableStyles, useTableMetrics} from './tableLayout.js';
import {useGrammarLabels} from './useGrammarLabels.js';

const MAIN_CASES = ['nominative', 'genitive', 'partitive'];
const MAX_LABEL_WIDTH = 146;

// When forms are long or text is large, the label moves above its cells; if
// that is not enough, the cells are stacked too.
function useCaseTableLayout(rows, columnCount) {
  const {rowWidth, cellWidth, fontScale} = useTableMetrics(
    rows.flatMap(row => row.cells),
  );
  const remainingWidth = rowWidth - columnCount * cellWidth;
  return {
    labelWidth: Math.min(
      remainingWidth,
      MAX_LABEL_WIDTH * fontScale,
      rowWidth * 0.44,
    ),
    isLabelBeside: remainingWidth >= MIN_LABEL_WIDTH * fontScale,
    isStacked: remainingWidth < 0 && columnCount > 1,
  };
}

/** Shows table, a result of buildCaseTable. The row of markedCode is always visible. */
const CaseTable = ({table, lemma, markedCode}) => {
  const {t} = useTranslation('wordDetail');
  const {getNumberLabel} = useGrammarLabels();
  const [isExpanded, setIsExpanded] = useState(false);

  const mainRows = table.rows.filter(
    row =>
      MAIN_CASES.includes(row.category) ||
      row.cells.some(cell => cell.codes.includes(markedCode)),
  );
  const rows = isExpanded ? table.rows : mainRows;
  const numberLabels = table.numbers.map(number =>
    capitalizeLabel(getNumberLabel(number)),
  );
  const {labelWidth, isLabelBeside, isStacked} = useCaseTableLayout(
    rows,
    numberLabels.length,
  );
  const labelStyle = isLabelBeside && {width: labelWidth};

  return (
    <Card isPadded={false}>
      {!isStacked && (
        <View style={[tableStyles.row, tableStyles.columns, styles.header]}>
          <View style={labelStyle} />
          {numberLabels.map(label => (
            <AppText
              key={label}
              variant="captionStrong"
              color="secondaryText"
              style={[tableStyles.column, tableStyles.text]}>
              {label}
            </AppText>
          ))}
        </View>
      )}
      {rows.map(({category, questionWords, cells}, rowIndex) => (
        <Fragment key={category}>
          {(rowIndex > 0 || !isStacked) && <Divider />}
          <View style={[tableStyles.row, isLabelBeside && tableStyles.columns]}>
            <FormRowLabel
              category={category}
              questionWords={questionWords}
              isHeading={!isLabelBeside}
              style={labelStyle}
            />
            <View
              style={[
                !isStacked && tableStyles.columns,
                isLabelBeside && tableStyles.column,
              ]}>
              {cells.map((cell, columnIndex) => (
                <FormCell
                  key={columnIndex}
                  cell={cell}
                  lemma={lemma}
                  markedCode={markedCode}
                  caption={isStacked ? numberLabels[columnIndex] : null}
                  style={!isStacked && tableStyles.column}
                />
              ))}
            </View>
          </View>
        </Fragment>
      ))}
      {mainRows.length < table.rows.length && (
        <ExpandButton
          label={t(isExpanded ? 'forms.fewer' : 'forms.allCases')}
          isExpanded={isExpanded}
          onChange={setIsExpanded}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  header: {paddingTop: 12, paddingBottom: 8},
});

export default CaseTable;
