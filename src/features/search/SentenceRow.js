import {StyleSheet, View} from 'react-native';
import {AppText, ListRow} from '../../components/index.js';

const MAX_PREVIEW_WORD_COUNT = 12;

// numberOfLines could cut a word before its ending, so whole words are dropped.
function shortenSentence(text) {
  const words = text.split(' ');
  return words.length > MAX_PREVIEW_WORD_COUNT
    ? `${words.slice(0, MAX_PREVIEW_WORD_COUNT).join(' ')} …`
    : text;
}

/** A card row with the start of an Estonian text above a caption. */
const SentenceRow = ({text, caption, trailing, ...props}) => (
  <ListRow accessibilityLanguage="et" {...props}>
    <View style={styles.texts}>
      <AppText variant="estonianBody">{shortenSentence(text)}</AppText>
      <AppText variant="secondary" color="secondaryText">
        {caption}
      </AppText>
    </View>
    {trailing}
  </ListRow>
);

const styles = StyleSheet.create({
  texts: {flex: 1},
});

export default SentenceRow;
