import AlternativeList from './AlternativeList.js';
import {getWordKey} from './analyses.js';
import EntrySections from './EntrySections.js';
import OccurrenceCard from './OccurrenceCard.js';
import WordKindCard from './WordKindCard.js';
import WordHeading from './WordHeading.js';

/** What the screen and the sheet share. detail is the result of useWordDetail. */
const WordDetailContent = ({
  detail,
  occurrenceTitle,
  headwordRef,
  onOpenWord,
  onOpenSentence,
}) => {
  const {word, occurrence, analyses, analysis, analysisIndex} = detail;

  return (
    <>
      <WordHeading
        word={word}
        hasHomonyms={detail.hasHomonyms}
        headwordRef={headwordRef}
      />
      {detail.unlistedKind && (
        <WordKindCard
          kind={detail.unlistedKind}
          analysis={analysis}
          onOpenWord={onOpenWord}
        />
      )}
      {occurrence && (
        <OccurrenceCard
          title={occurrenceTitle}
          surface={occurrence.surface}
          // The gloss in context translates the first analysis only.
          gloss={analysisIndex === 0 ? occurrence.gloss : null}
          formCode={detail.formCode}
          analysis={analysis}
        />
      )}
      <AlternativeList
        analyses={analyses}
        currentIndex={analysisIndex}
        onSelect={detail.selectAnalysis}
      />
      <EntrySections
        key={getWordKey(analysis)}
        detail={detail}
        onOpenWord={onOpenWord}
        onOpenSentence={onOpenSentence}
      />
    </>
  );
};

export default WordDetailContent;
