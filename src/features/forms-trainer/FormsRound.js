import {useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {SessionHeader} from '../../components/index.js';
import {CEFR_LEVELS, getLevelRank} from '../../linguistics/levels.js';
import FormsSummary from './FormsSummary.js';
import PromptSkeleton from './PromptSkeleton.js';
import PromptView from './PromptView.js';
import RoundError from './RoundError.js';
import {useFormsRound} from './useFormsRound.js';
import {useIsLevelUnlocked} from './useIsLevelUnlocked.js';

// A prompt needs this height at full size. A small phone has less above its keyboard.
const FULL_PROMPT_HEIGHT = 400;

const FormsRound = ({kind, level, onStartRound, onClose}) => {
  const round = useFormsRound({kind, level});
  const {fontScale} = useWindowDimensions();
  // The smallest height so far, so that the layout holds when the keyboard closes.
  const [minContentHeight, setMinContentHeight] = useState(Infinity);
  const nextLevel = CEFR_LEVELS[getLevelRank(level) + 1];
  const isNextLevelUnlocked = useIsLevelUnlocked({kind, level: nextLevel});
  const [wasUnlockedAtStart] = useState(isNextLevelUnlocked);

  const handleLayout = ({nativeEvent}) =>
    setMinContentHeight(Math.min(minContentHeight, nativeEvent.layout.height));

  function renderContent() {
    if (round.prompt) {
      return (
        <PromptView
          key={round.promptIndex}
          round={round}
          isCompact={minContentHeight < FULL_PROMPT_HEIGHT * fontScale}
        />
      );
    }
    if (round.isFinished) {
      return (
        <FormsSummary
          kind={kind}
          results={round.results}
          targetLevel={wasUnlockedAtStart ? undefined : nextLevel}
          onRepeat={() => onStartRound(level)}
          onStartTargetLevel={() => onStartRound(nextLevel)}
          onDone={onClose}
        />
      );
    }
    if (round.error) {
      return <RoundError errorKind={round.error.kind} onRetry={round.retry} />;
    }
    return <PromptSkeleton />;
  }

  return (
    <>
      <SessionHeader
        step={round.promptIndex + 1}
        stepCount={round.isFinished ? 0 : round.promptCount}
        onClose={onClose}
      />
      <View onLayout={handleLayout} style={styles.content}>
        {renderContent()}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  content: {flex: 1},
});

export default FormsRound;
