import {Fragment} from 'react';
import {StyleSheet, Text} from 'react-native';
import {AppText} from '../../components/index.js';
import {normalizeAnswer} from '../../linguistics/forms-trainer/checkAnswer.js';
import {splitChangedLetters} from '../../linguistics/search/spellingDifference.js';
import {useColors} from '../../theme/index.js';

/** Every correct form of result. After a diacritic error, the mistyped letters are underlined. */
const AcceptedAnswers = ({result}) => {
  const colors = useColors();
  const typedValue = normalizeAnswer(result.answer);
  const changedStyle = [styles.changed, {color: colors.error}];

  function renderValue(value) {
    if (!result.hasDiacriticError || value.length !== typedValue.length) {
      return value;
    }
    return splitChangedLetters(typedValue, value).map(
      ({text, isChanged}, index) => (
        <Text key={index} style={isChanged && changedStyle}>
          {text}
        </Text>
      ),
    );
  }

  return (
    <AppText variant="estonianHeading">
      {result.acceptedAnswers.map((value, index) => (
        <Fragment key={value}>
          {index > 0 && ', '}
          {renderValue(value)}
        </Fragment>
      ))}
    </AppText>
  );
};

const styles = StyleSheet.create({
  changed: {textDecorationLine: 'underline'},
});

export default AcceptedAnswers;
