import {useIsFetching} from '@tanstack/react-query';
import {useRef, useState} from 'react';
import {Keyboard, StyleSheet, useWindowDimensions, View} from 'react-native';
import {LetterKeys, Screen, useScreenActions} from '../../components/index.js';
import {MIN_TOUCH_SIZE, SCREEN_MARGIN} from '../../theme/index.js';
import DirectionChip from './DirectionChip.js';
import HistoryList from './HistoryList.js';
import SearchField from './SearchField.js';
import SearchHeader from './SearchHeader.js';
import SearchResults from './SearchResults.js';
import {useDebouncedQuery} from './useDebouncedQuery.js';
import {useIsEditing} from './useIsEditing.js';
import {useSearchField} from './useSearchField.js';
import {SEARCH_QUERY_KEY} from './useSearchResult.js';
import {useSentenceSubmit} from './useSentenceSubmit.js';

// Below this window height, the header and the keyboard leave no room for results.
const MIN_HEIGHT_FOR_HEADER = 700;
// In a lower area, as above the keyboard, an illustration would hide its own text.
const MIN_HEIGHT_FOR_ILLUSTRATION = 400;

const SearchScreen = () => {
  const inputRef = useRef(null);
  const {height, fontScale} = useWindowDimensions();
  const {openSentence} = useScreenActions();
  const [direction, setDirection] = useState('auto');
  const [bodyHeight, setBodyHeight] = useState(height);
  const isCompact = bodyHeight < MIN_HEIGHT_FOR_ILLUSTRATION * fontScale;
  const [isEditing, startEditing] = useIsEditing(inputRef);
  const [queryText, updateQuery] = useDebouncedQuery();
  const {text, isTruncated, inputProps, replaceText, insertText} =
    useSearchField(inputRef, updateQuery);
  const translateText = () => openSentence({text, isTruncated});
  const submitSentence = useSentenceSubmit(text, direction, translateText);
  const isSearching = useIsFetching({queryKey: [SEARCH_QUERY_KEY]}) > 0;

  const clearField = () => {
    replaceText('');
    // After Android Back the field is still focused, and focus() alone does nothing.
    if (!Keyboard.isVisible()) {
      inputRef.current.blur();
    }
    inputRef.current.focus();
  };

  const insertLetter = letter => {
    insertText(letter);
    inputRef.current.focus();
  };

  const submitField = () => {
    updateQuery(text, {isFinal: true});
    submitSentence();
  };

  return (
    <Screen avoidsKeyboard>
      <View style={styles.controls}>
        {(!isEditing || height >= MIN_HEIGHT_FOR_HEADER) && <SearchHeader />}
        <SearchField
          ref={inputRef}
          hasText={text !== ''}
          isEditing={isEditing}
          isSearching={isSearching}
          onPaste={replaceText}
          onClear={clearField}
          onFocus={startEditing}
          onPressIn={startEditing}
          onSubmitEditing={submitField}
          {...inputProps}
        />
        <View style={styles.tools}>
          <DirectionChip direction={direction} onChange={setDirection} />
          {isEditing && (
            <LetterKeys onLetterPress={insertLetter} style={styles.keys} />
          )}
        </View>
      </View>
      <View
        style={styles.body}
        onLayout={event => setBodyHeight(event.nativeEvent.layout.height)}>
        {text.trim() ? (
          <SearchResults
            queryText={queryText}
            direction={direction}
            isTruncated={isTruncated}
            isCompact={isCompact}
            onTranslate={translateText}
            onClear={clearField}
            onResetDirection={() => setDirection('auto')}
          />
        ) : (
          <HistoryList isCompact={isCompact} onTryWord={replaceText} />
        )}
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  controls: {
    gap: 8,
    paddingTop: 8,
    paddingBottom: 4,
    paddingHorizontal: SCREEN_MARGIN,
  },
  body: {flex: 1},
  tools: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, rowGap: 4},
  // The keys wrap to their own row when six touch targets do not fit beside the chip.
  keys: {flexGrow: 1, flexBasis: 6 * MIN_TOUCH_SIZE - 4},
});

export default SearchScreen;
