import {Fragment, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  AppText,
  Card,
  Divider,
  Icon,
  ListRow,
  SectionLabel,
} from '../../components/index.js';
import ExampleText from './ExampleText.js';
import ExpandButton from './ExpandButton.js';

const INITIAL_EXAMPLE_COUNT = 3;

/** The word's examples from the Estonian–Russian dictionary; nothing if it has none. */
const RussianExamples = ({word, onOpenSentence}) => {
  const {t} = useTranslation('wordDetail');
  const [isExpanded, setIsExpanded] = useState(false);

  const examples = word.examples.filter(example => example.lang === 'ru');
  const visibleExamples = isExpanded
    ? examples
    : examples.slice(0, INITIAL_EXAMPLE_COUNT);
  const hiddenCount = examples.length - INITIAL_EXAMPLE_COUNT;

  if (examples.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel>{t('examples.title')}</SectionLabel>
      <Card isPadded={false}>
        {visibleExamples.map((example, index) => (
          <Fragment key={example.et}>
            {index > 0 && <Divider />}
            <ListRow onPress={() => onOpenSentence(example.et)}>
              <View style={styles.texts}>
                <ExampleText text={example.et} word={word} />
                <AppText
                  accessibilityLanguage={example.lang}
                  variant="secondary"
                  color="secondaryText">
                  {example.tr}
                </AppText>
              </View>
              <Icon name="chevron-right" size={20} color="secondaryText" />
            </ListRow>
          </Fragment>
        ))}
        {hiddenCount > 0 && (
          <ExpandButton
            label={
              isExpanded
                ? t('examples.fewer')
                : t('examples.more', {count: hiddenCount})
            }
            isExpanded={isExpanded}
            onChange={setIsExpanded}
          />
        )}
      </Card>
    </>
  );
};

const styles = StyleSheet.create({
  texts: {flex: 1},
});

export default RussianExamples;
