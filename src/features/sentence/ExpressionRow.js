import {StyleSheet, View} from 'react-native';
import {AppText, Icon, WordRow} from '../../components/index.js';
import {useGrammarLabels} from '../word-detail/index.js';

const ExpressionRow = ({expression, lang, onPress}) => {
  const {getExpressionKindLabel} = useGrammarLabels();
  const {lemma, kind, meaning, meaningLang, color, number} = expression;

  return (
    <WordRow
      title={lemma}
      note={getExpressionKindLabel(kind)}
      gloss={meaning ? {text: meaning, lang: meaningLang} : null}
      lang={lang}
      onPress={onPress}
      leading={
        <>
          <View style={[styles.marker, {backgroundColor: color}]} />
          {number && (
            <AppText variant="secondaryStrong" color="secondaryText">
              {number}
            </AppText>
          )}
        </>
      }
      trailing={<Icon name="chevron-right" color="secondaryText" />}
    />
  );
};

const styles = StyleSheet.create({
  marker: {width: 5, alignSelf: 'stretch', borderRadius: 3},
});

export default ExpressionRow;
