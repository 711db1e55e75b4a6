import {useScrollToTop} from '@react-navigation/native';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import {
  CardRow,
  screenContentStyle,
  SectionLabel,
  SWIPE_LIST_WINDOW_SIZE,
} from '../../components/index.js';
import {useHistoryStore} from '../../store/StoresContext.js';
import EmptyHistory from './EmptyHistory.js';
import HistoryRow from './HistoryRow.js';

const HistoryList = ({isCompact, onTryWord}) => {
  const {t} = useTranslation('search');
  const entries = useHistoryStore(state => state.entries);
  const listRef = useRef(null);
  useScrollToTop(listRef);

  return (
    <FlatList
      ref={listRef}
      testID="search-history"
      data={entries}
      windowSize={SWIPE_LIST_WINDOW_SIZE}
      contentContainerStyle={screenContentStyle}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListHeaderComponent={
        entries.length > 0 ? (
          <SectionLabel>{t('history.title')}</SectionLabel>
        ) : null
      }
      ListEmptyComponent={
        <EmptyHistory isCompact={isCompact} onTryWord={onTryWord} />
      }
      renderItem={({item, index}) => (
        <CardRow index={index} rowCount={entries.length}>
          <HistoryRow entry={item} />
        </CardRow>
      )}
    />
  );
};

export default HistoryList;
