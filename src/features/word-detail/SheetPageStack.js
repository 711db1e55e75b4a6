import {useState} from 'react';
import SheetPage from './SheetPage.js';

/** Shows selection, and above it the words that are opened from inside the sheet. */
const SheetPageStack = ({selection, ...pageProps}) => {
  const [pushedSelections, setPushedSelections] = useState([]);
  const selections = [selection, ...pushedSelections];

  return selections.map((pageSelection, index) => (
    <SheetPage
      key={index}
      selection={pageSelection}
      isCovered={index < selections.length - 1}
      previousLemma={selections[index - 1]?.word.lemma}
      onOpenWord={word => setPushedSelections([...pushedSelections, {word}])}
      onBack={() => setPushedSelections(pushedSelections.slice(0, -1))}
      {...pageProps}
    />
  ));
};

export default SheetPageStack;
