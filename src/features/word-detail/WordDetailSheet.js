import {useEffect, useState} from 'react';
import {Portal} from 'react-native-paper';
import {MOTION_DURATION_MS} from '../../theme/index.js';
import {getWordKey} from './analyses.js';
import ModalSheet from './ModalSheet.js';
import SheetPageStack from './SheetPageStack.js';

/** Returns selection, or the previous one for as long as the sheet slides out. */
function useVisibleSelection(selection) {
  const [lastSelection, setLastSelection] = useState(selection);
  if (selection && selection !== lastSelection) {
    setLastSelection(selection);
  }

  const isClosing = !selection && Boolean(lastSelection);
  useEffect(() => {
    if (!isClosing) {
      return undefined;
    }
    const timeoutId = setTimeout(
      () => setLastSelection(null),
      MOTION_DURATION_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [isClosing]);

  return selection ?? lastSelection;
}

/**
 * Word Detail in a sheet, open while selection (the params of the WordDetail
 * route) is set. onRetry repeats the analysis of a word whose lookup failed.
 */
const WordDetailSheet = ({selection, onClose, onOpenSentence, onRetry}) => {
  const visibleSelection = useVisibleSelection(selection);

  if (!visibleSelection) {
    return null;
  }

  function openSentence(text) {
    onClose();
    onOpenSentence(text);
  }

  return (
    <Portal>
      <ModalSheet isOpen={Boolean(selection)} onClose={onClose}>
        <SheetPageStack
          key={getWordKey(visibleSelection.word)}
          selection={visibleSelection}
          onClose={onClose}
          onRetry={onRetry}
          onOpenSentence={openSentence}
        />
      </ModalSheet>
    </Portal>
  );
};

export default WordDetailSheet;
