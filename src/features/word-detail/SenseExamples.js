import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText, Touchable} from '../../components/index.js';
import {MIN_TOUCH_SIZE, useColors} from '../../theme/index.js';
import ExampleText from './ExampleText.js';
import {useCollapsibleList} from './useCollapsibleList.js';

const SenseExamples = ({examples, word, initialCount, onOpenSentence}) => {
  const {t} = useTranslation('wordDetail');
  const colors = useColors();
  const {visibleItems, hiddenCount, isExpanded, setIsExpanded} =
    useCollapsibleList(examples, initialCount);

  return (
    <View>
      {visibleItems.map(example => (
        <Touchable
          key={example}
          accessibilityLanguage="et"
          style={styles.touchTarget}
          onPress={() => onOpenSentence(example)}>
          <View
            style={[styles.example, {borderColor: colors.primaryContainer}]}>
            <ExampleText text={example} word={word} />
          </View>
        </Touchable>
      ))}
      {hiddenCount > 0 && (
        <Touchable
          aria-expanded={isExpanded}
          style={styles.touchTarget}
          onPress={() => setIsExpanded(!isExpanded)}>
          <AppText variant="secondaryStrong" color="primary">
            {isExpanded
              ? t('examples.fewer')
              : t('examples.more', {count: hiddenCount})}
          </AppText>
        </Touchable>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  touchTarget: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingVertical: 8,
  },
  example: {paddingLeft: 10, borderLeftWidth: 3},
});

export default SenseExamples;
