import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText, Touchable} from '../../components/index.js';
import {MIN_TOUCH_SIZE, useColors} from '../../theme/index.js';
import ExampleText from './ExampleText.js';

const SenseExamples = ({examples, word, initialCount, onOpenSentence}) => {
  const {t} = useTranslation('wordDetail');
  const colors = useColors();
  const [isExpanded, setIsExpanded] = useState(false);

  // The button is as tall as one example, so it never hides just one.
  const hiddenCount = examples.length - initialCount;
  const isCollapsible = hiddenCount > 1;
  const visibleExamples =
    isCollapsible && !isExpanded ? examples.slice(0, initialCount) : examples;

  return (
    <View>
      {visibleExamples.map(example => (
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
      {isCollapsible && (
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
    paddingVertical: 5,
  },
  example: {paddingLeft: 10, borderLeftWidth: 3},
});

export default SenseExamples;
