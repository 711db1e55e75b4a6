import {useRef, useState} from 'react';

// Longer than any word form; it bounds the size of a stored attempt.
const MAX_ANSWER_LENGTH = 60;

/** Returns the typed answer, the props of its TextInput, and insertLetter for the letter keys. */
export function useAnswerInput() {
  const inputRef = useRef(null);
  const selectionRef = useRef(null);
  const [answer, setAnswer] = useState('');
  // Set only from a letter key until the next edit. A caret that is always
  // controlled jumps during fast typing.
  const [forcedSelection, setForcedSelection] = useState(undefined);

  function insertLetter(letter) {
    const {start = answer.length, end = start} = selectionRef.current ?? {};
    const nextAnswer = answer.slice(0, start) + letter + answer.slice(end);
    if (nextAnswer.length <= MAX_ANSWER_LENGTH) {
      selectionRef.current = {start: start + 1, end: start + 1};
      setAnswer(nextAnswer);
      setForcedSelection(selectionRef.current);
    }
    inputRef.current.focus();
  }

  const inputProps = {
    ref: inputRef,
    value: answer,
    maxLength: MAX_ANSWER_LENGTH,
    selection: forcedSelection,
    onChangeText(text) {
      setAnswer(text);
      setForcedSelection(undefined);
    },
    onSelectionChange({nativeEvent}) {
      selectionRef.current = nativeEvent.selection;
      setForcedSelection(undefined);
    },
  };

  return {answer, inputProps, insertLetter};
}
