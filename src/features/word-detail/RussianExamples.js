import {Fragment} from 'react';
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
import {useCollapsibleList} from './useCollapsibleList.js';

const INITIAL_EXAMPLE_COUNT = 3;

/** The word's examples from the Estonian–Russian dictionary. */
const RussianExamples = ({examples, word, onOpenSentence}) => {
  const {t} = useTranslation('wordDetail');
  const {visibleItems, hiddenCount, isExpanded, setIsExpanded} =
    useCollapsibleList(examples, INITIAL_EXAMPLE_COUNT);

  return (
    <>
      <SectionLabel>{t('examples.title')}</SectionLabel>
      <Card isPadded={false}>
        {visibleItems.map((example, index) => (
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
