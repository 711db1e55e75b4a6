import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText, Card, Divider, SectionLabel} from '../../components/index.js';
import ExpandButton from './ExpandButton.js';
import SenseRow from './SenseRow.js';
import SenseSkeleton from './SenseSkeleton.js';
import {useCollapsibleList} from './useCollapsibleList.js';

const INITIAL_SENSE_COUNT = 2;

const SenseList = ({senses, word, isLoading, onOpenSentence}) => {
  const {t} = useTranslation('wordDetail');
  // Only the full entry has the true order of senses, so the others wait for it.
  const knownSenses = isLoading ? senses.slice(0, 1) : senses;
  const {visibleItems, hiddenCount, isExpanded, setIsExpanded} =
    useCollapsibleList(knownSenses, INITIAL_SENSE_COUNT);
  const hasTappableText = visibleItems.some(
    sense => sense.definition || sense.examples.length > 0,
  );

  return (
    <>
      <SectionLabel>{t('senses.title')}</SectionLabel>
      <Card isPadded={false}>
        {visibleItems.map((sense, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            <SenseRow
              sense={sense}
              number={index + 1}
              word={word}
              onOpenSentence={onOpenSentence}
            />
          </Fragment>
        ))}
        {isLoading && senses.length > 0 && <Divider />}
        {isLoading && <SenseSkeleton />}
        {!isLoading && senses.length === 0 && (
          <AppText color="secondaryText" style={styles.emptyMessage}>
            {t('senses.empty')}
          </AppText>
        )}
        {hiddenCount > 0 && (
          <ExpandButton
            label={
              isExpanded
                ? t('senses.fewer')
                : t('senses.more', {count: hiddenCount})
            }
            isExpanded={isExpanded}
            onChange={setIsExpanded}
          />
        )}
      </Card>
      {hasTappableText && (
        <AppText variant="caption" color="secondaryText" style={styles.hint}>
          {t('senses.tapHint')}
        </AppText>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  emptyMessage: {padding: 16},
  hint: {paddingTop: 8, paddingHorizontal: 4},
});

export default SenseList;
