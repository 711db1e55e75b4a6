import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText, Card, CardRow, SectionLabel} from '../../components/index.js';
import {useColors} from '../../theme/index.js';
import ExpressionRow from './ExpressionRow.js';
import ExpressionUnderline, {CHIP_GAP} from './ExpressionUnderline.js';
import {groupTokenIndexes} from './groupTokenIndexes.js';
import TokenChip from './TokenChip.js';

/** Gives each expression its colors, and a number where color alone would tell them apart. */
function addMarkers(expressions, {expressionUnderlines, expressionContainers}) {
  return expressions.map((expression, index) => ({
    ...expression,
    number: expressions.length > 1 ? index + 1 : null,
    color: expressionUnderlines[index % expressionUnderlines.length],
    containerColor: expressionContainers[index % expressionContainers.length],
  }));
}

/** The sentence as chips, followed by the list of its expressions. */
const Breakdown = ({result, onSelect}) => {
  const {t} = useTranslation('sentence');
  const {tokens, lang} = result;
  const expressions = addMarkers(result.expressions, useColors());

  const renderToken = index => {
    const token = tokens[index];
    if (token.kind === 'punctuation') {
      return (
        <AppText
          key={index}
          variant="estonianTitle"
          color="secondaryText"
          style={styles.punctuation}>
          {token.surface}
        </AppText>
      );
    }
    const expression = expressions.find(({id}) => id === token.mweId);
    return (
      <View key={index} style={styles.token}>
        <TokenChip
          token={token}
          tokenIndex={index}
          lang={lang}
          backgroundColor={expression?.containerColor}
          onSelect={onSelect}
        />
        {expression && (
          <ExpressionUnderline
            expression={expression}
            joinsPrevious={expression.tokenIndexes.includes(index - 1)}
            joinsNext={expression.tokenIndexes.includes(index + 1)}
            onPress={() => onSelect({expression})}
          />
        )}
      </View>
    );
  };

  return (
    <>
      <SectionLabel>{t('wordByWord')}</SectionLabel>
      <Card style={[styles.chips, styles.card]}>
        {groupTokenIndexes(tokens).map(indexes => (
          <View key={indexes[0]} style={styles.chips}>
            {indexes.map(renderToken)}
          </View>
        ))}
      </Card>
      {tokens.some(token => token.status === 'guessed') && (
        <AppText variant="caption" color="secondaryText" style={styles.legend}>
          {t('guessLegend')}
        </AppText>
      )}
      {expressions.length > 0 && (
        <SectionLabel>{t('expressions')}</SectionLabel>
      )}
      {expressions.map((expression, index) => (
        <CardRow
          key={expression.id}
          index={index}
          rowCount={expressions.length}>
          <ExpressionRow
            expression={expression}
            lang={lang}
            onPress={() => onSelect({expression})}
          />
        </CardRow>
      ))}
    </>
  );
};

const styles = StyleSheet.create({
  card: {paddingHorizontal: 14, paddingTop: 14, paddingBottom: 6},
  chips: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: CHIP_GAP,
  },
  token: {maxWidth: '100%'},
  punctuation: {paddingTop: 8},
  legend: {paddingTop: 8, paddingHorizontal: 4},
});

export default Breakdown;
