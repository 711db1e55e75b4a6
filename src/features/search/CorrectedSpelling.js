import {StyleSheet, Text} from 'react-native';
import {splitChangedLetters} from '../../linguistics/search/spellingDifference.js';
import {useColors} from '../../theme/index.js';

/** Inline text that marks the letters of spelling that differ from the typed term. */
const CorrectedSpelling = ({term, spelling}) => {
  const colors = useColors();

  return splitChangedLetters(term, spelling).map(({text, isChanged}, index) =>
    isChanged ? (
      <Text key={index} style={[styles.changed, {color: colors.primary}]}>
        {text}
      </Text>
    ) : (
      text
    ),
  );
};

const styles = StyleSheet.create({
  changed: {textDecorationLine: 'underline'},
});

export default CorrectedSpelling;
