import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/index.js';
import {ESTONIAN_TERMS} from '../../linguistics/paradigm/estonianGrammarTerms.js';
import {capitalizeLabel} from './capitalizeLabel.js';
import {tableStyles} from './tableLayout.js';
import {useGrammarLabels} from './useGrammarLabels.js';
import WrappingRow from './WrappingRow.js';

/** Names a form category in the interface language and in Estonian. */
const FormRowLabel = ({category, questionWords, isHeading = false, style}) => {
  const {getCategoryLabel} = useGrammarLabels();
  const estonianTerms = [ESTONIAN_TERMS[category], questionWords].filter(
    Boolean,
  );

  return (
    <View style={style}>
      <AppText
        variant={isHeading ? 'secondaryStrong' : 'secondary'}
        style={tableStyles.text}>
        {capitalizeLabel(getCategoryLabel(category))}
      </AppText>
      <WrappingRow style={[tableStyles.text, styles.terms]}>
        {estonianTerms.map(term => (
          <AppText
            key={term}
            accessibilityLanguage="et"
            variant="caption"
            color="secondaryText"
            style={styles.term}>
            {term}
          </AppText>
        ))}
      </WrappingRow>
    </View>
  );
};

const styles = StyleSheet.create({
  terms: {columnGap: 6, rowGap: 0},
  term: {maxWidth: '100%'},
});

export default FormRowLabel;
