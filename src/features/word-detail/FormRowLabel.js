import {View} from 'react-native';
import {AppText} from '../../components/index.js';
import {ESTONIAN_TERMS} from '../../linguistics/paradigm/estonianGrammarTerms.js';
import {capitalizeLabel} from './capitalizeLabel.js';
import {tableStyles} from './tableLayout.js';
import {useGrammarLabels} from './useGrammarLabels.js';

/** Names a form category in the interface language and in Estonian. */
const FormRowLabel = ({category, questionWords, isHeading = false, style}) => {
  const {getCategoryLabel} = useGrammarLabels();
  return (
    <View style={style}>
      <AppText
        variant={isHeading ? 'secondaryStrong' : 'secondary'}
        style={tableStyles.text}>
        {capitalizeLabel(getCategoryLabel(category))}
      </AppText>
      <AppText
        accessibilityLanguage="et"
        variant="caption"
        color="secondaryText"
        style={tableStyles.text}>
        {ESTONIAN_TERMS[category]}
        {questionWords && `\u00A0· ${questionWords}`}
      </AppText>
    </View>
  );
};

export default FormRowLabel;
