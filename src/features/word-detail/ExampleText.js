import {StyleSheet, Text} from 'react-native';
import {AppText} from '../../components/index.js';
import {markWordForms} from '../../linguistics/paradigm/markWordForms.js';
import {FONTS} from '../../theme/index.js';

/** Estonian text with the forms of word ({lemma, forms}) in bold. */
const ExampleText = ({text, word, ...props}) => (
  <AppText variant="estonianBody" {...props}>
    {markWordForms(text, word).map((segment, index) =>
      segment.isMatch ? (
        <Text key={index} style={styles.match}>
          {segment.text}
        </Text>
      ) : (
        segment.text
      ),
    )}
  </AppText>
);

const styles = StyleSheet.create({
  match: {fontFamily: FONTS.estonianSemibold},
});

export default ExampleText;
