import {Fragment} from 'react';
import {StyleSheet, Text} from 'react-native';
import {AppText} from '../../components/index.js';
import {getPrincipalParts} from '../../linguistics/paradigm/forms.js';
import {FONTS} from '../../theme/index.js';

/** "pood · poe · poodi" for word ({lemma, forms}), with the form markedCode in bold. */
const PrincipalParts = ({word, markedCode, ...props}) => {
  const parts = getPrincipalParts(word);
  if (parts.length === 0) {
    return null;
  }
  return (
    <AppText variant="estonianBody" color="secondaryText" {...props}>
      {parts.map(({code, value}, index) => (
        <Fragment key={code}>
          {index > 0 && '\u00A0· '}
          {code === markedCode ? (
            <Text style={styles.marked}>{value}</Text>
          ) : (
            value
          )}
        </Fragment>
      ))}
    </AppText>
  );
};

const styles = StyleSheet.create({
  marked: {fontFamily: FONTS.estonianSemibold},
});

export default PrincipalParts;
