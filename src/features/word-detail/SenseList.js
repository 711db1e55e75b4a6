import {Fragment, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText, Card, Divider, SectionLabel} from '../../components/index.js';
import {getFallbackLanguages} from '../../linguistics/glosses.js';
import ExpandButton from './ExpandButton.js';
import SenseRow from './SenseRow.js';
import SenseSkeleton from './SenseSkeleton.js';

const INITIAL_SENSE_COUNT = 3;

/** Returns the senses that have something to show to a reader of lang. */
export function filterReadableSenses(senses, lang) {
  const languages = getFallbackLanguages(lang);
  return senses.filter(
    ({definition, examples, translations, nearSynonyms}) =>
      definition ||
      examples.length > 0 ||
      languages.some(
        code => translations[code]?.length || nearSynonyms[code]?.length,
      ),
  );
}

const SenseList = ({senses, word, isLoading, onOpenSentence}) => {
  const {t} = useTranslation('wordDetail');
  const [isExpanded, setIsExpanded] = useState(false);

  // Only the full entry has the true order of senses, so the others wait for it.
  const collapsedCount = isLoading ? 1 : INITIAL_SENSE_COUNT;
  const visibleSenses = isExpanded ? senses : senses.slice(0, collapsedCount);
  const hiddenCount = isLoading ? 0 : senses.length - collapsedCount;
  const hasTappableText = visibleSenses.some(
    sense => sense.definition || sense.examples.length > 0,
  );

  return (
    <>
      <SectionLabel>{t('senses.title')}</SectionLabel>
      <Card isPadded={false}>
        {visibleSenses.map((sense, index) => (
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
