import {useLayoutEffect, useRef, useState} from 'react';
import {MAX_TEXT_LENGTH, truncateText} from '../../linguistics/tokenize.js';
import {useColors} from '../../theme/index.js';

/**
 * Holds a copy of the text of an uncontrolled TextInput, which receives
 * inputProps. Echoing typed text back would interrupt dictation, so the input is
 * written only by replaceText and insertText. onTextChange(text, {isFinal})
 * reports every change; isFinal is false while the user may still be typing.
 */
export function useSearchField(inputRef, onTextChange) {
  const selectionRef = useRef(null);
  const [text, setText] = useState('');
  const [isTruncated, setIsTruncated] = useState(false);
  const [writtenText, setWrittenText] = useState('');
  const [pendingCursorIndex, setPendingCursorIndex] = useState(null);
  const isWriting = pendingCursorIndex !== null;

  // iOS applies defaultValue again when the text color changes with the theme.
  const textColor = useColors().text;
  const [previousTextColor, setPreviousTextColor] = useState(textColor);
  if (textColor !== previousTextColor) {
    setPreviousTextColor(textColor);
    setWrittenText(text);
  }

  // TextInput has no method that sets its text, and setNativeProps ignores a text
  // that it has set before. A write therefore passes value for a single commit.
  useLayoutEffect(() => {
    if (pendingCursorIndex !== null) {
      inputRef.current.setSelection?.(pendingCursorIndex, pendingCursorIndex);
      // eslint-disable-next-line react-hooks/set-state-in-effect -- The second commit removes value.
      setPendingCursorIndex(null);
    }
  }, [inputRef, pendingCursorIndex]);

  function writeText(nextText, cursorIndex) {
    selectionRef.current = {start: cursorIndex, end: cursorIndex};
    setText(nextText);
    setWrittenText(nextText);
    setPendingCursorIndex(cursorIndex);
  }

  function replaceText(rawText) {
    const truncation = truncateText(rawText);
    writeText(truncation.text, truncation.text.length);
    setIsTruncated(truncation.isTruncated);
    onTextChange(truncation.text, {isFinal: true});
  }

  /** Replaces the selection with insertedText, as a key of the keyboard does. */
  function insertText(insertedText) {
    const {start = text.length, end = text.length} = selectionRef.current ?? {};
    const textBeforeCursor = text.slice(0, start) + insertedText;
    const nextText = textBeforeCursor + text.slice(end);
    writeText(nextText, textBeforeCursor.length);
    onTextChange(nextText, {isFinal: false});
  }

  function handleChangeText(nextText) {
    // Only the system's Paste command adds this much text in one event.
    if (nextText.length - text.length > MAX_TEXT_LENGTH) {
      replaceText(nextText);
      return;
    }
    setText(nextText);
    setIsTruncated(truncateText(nextText).isTruncated);
    onTextChange(nextText, {isFinal: false});
  }

  const inputProps = {
    // Removing value would empty the native input, so defaultValue takes over.
    ...(isWriting ? {value: writtenText} : {defaultValue: writtenText}),
    onChangeText: handleChangeText,
    onSelectionChange: ({nativeEvent}) => {
      selectionRef.current = nativeEvent.selection;
    },
  };

  return {text, isTruncated, inputProps, replaceText, insertText};
}
