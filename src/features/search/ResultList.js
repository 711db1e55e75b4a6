import {useCallback, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import {
  Button,
  CardRow,
  screenContentStyle,
  SectionLabel,
} from '../../components/index.js';
import {useTranslationLang} from '../../store/StoresContext.js';
import {buildListItems} from './buildListItems.js';
import ResultRow from './ResultRow.js';
import {useDirectionName} from './useDirectionName.js';

// These items load their glosses without waiting for the list to be measured.
const INITIAL_LAST_SEEN_INDEX = 5;
const VIEWABILITY_CONFIG = {itemVisiblePercentThreshold: 1};

const ResultList = ({term, sections, header, emptyState}) => {
  const {t} = useTranslation('search');
  const lang = useTranslationLang();
  const getDirectionName = useDirectionName();
  const [expandedKinds, setExpandedKinds] = useState([]);
  const [lastSeenIndex, setLastSeenIndex] = useState(INITIAL_LAST_SEEN_INDEX);
  const items = useMemo(
    () => buildListItems(sections, expandedKinds),
    [sections, expandedKinds],
  );

  const recordSeenItems = useCallback(({viewableItems}) => {
    const indexes = viewableItems.map(item => item.index);
    setLastSeenIndex(previous => Math.max(previous, ...indexes));
  }, []);

  const getSectionTitle = section => {
    if (section.kind === 'estonian') return getDirectionName('et-x', lang);
    return section.kind === 'translation'
      ? getDirectionName('x-et', section.lang)
      : t(`sections.${section.kind}`, {term});
  };

  const renderItem = ({item, index}) => {
    const {section} = item;
    if (item.type === 'label') {
      return <SectionLabel>{getSectionTitle(section)}</SectionLabel>;
    }
    return (
      <CardRow index={item.index} rowCount={item.rowCount}>
        {item.type === 'word' ? (
          <ResultRow
            row={item.row}
            term={term}
            sectionKind={section.kind}
            lang={section.lang ?? lang}
            showsHomonymNr={item.showsHomonymNr}
            isSeen={index <= lastSeenIndex}
          />
        ) : (
          <Button
            variant="text"
            label={t('showMore', {hiddenCount: item.hiddenCount})}
            onPress={() => setExpandedKinds([...expandedKinds, section.kind])}
          />
        )}
      </CardRow>
    );
  };

  return (
    <FlatList
      testID="search-results"
      data={items}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      contentContainerStyle={screenContentStyle}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={recordSeenItems}
    />
  );
};

export default ResultList;
