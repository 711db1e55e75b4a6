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
const FULL_PROMPT_HEIGHT = 420;

const FormsRound = ({kind, level, onStartRound, onClose}) => {
  const round = useFormsRound({kind, level});
  const {fontScale} = useWindowDimensions();
  const [contentHeight, setContentHeight] = useState(Infinity);
  const nextLevel = CEFR_LEVELS[getLevelRank(level) + 1];
  const [wasNextLevelUnlocked] = useState(
    useIsLevelUnlocked({kind, level: nextLevel}),
  );

  function renderContent() {
    if (round.prompt) {
      return (
        <PromptView
          key={round.promptIndex}
          round={round}
          isCompact={contentHeight < FULL_PROMPT_HEIGHT * fontScale}
        />
      );
    }
    if (round.isFinished) {
      return (
        <FormsSummary
          kind={kind}
          results={round.results}
          targetLevel={wasNextLevelUnlocked ? undefined : nextLevel}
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
        step={Math.min(round.promptIndex + 1, round.promptCount)}
        stepCount={round.promptCount}
        onClose={onClose}
      />
      <View
        onLayout={event => setContentHeight(event.nativeEvent.layout.height)}
        style={styles.content}>
        {renderContent()}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  content: {flex: 1},
});

export default FormsRound;
