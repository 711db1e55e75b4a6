import {useId, useState} from 'react';
import {checkAnswer} from '../../linguistics/forms-trainer/checkAnswer.js';
import {ROUND_LENGTH} from '../../services/forms-trainer/createRoundBuilder.js';
import {useProgressiveQuery, useServices} from '../../services/hooks/index.js';
import {findMisses} from '../../store/forms-trainer/attempts.js';
import {useStores, useTranslationLang} from '../../store/StoresContext.js';
import {playAnswerHaptics} from '../learn/index.js';

/**
 * Loads one round and steps through it. prompt is undefined while it loads and
 * after the last one; result is undefined until prompt has been answered.
 */
export function useFormsRound({kind, level}) {
  const {formsTrainer} = useServices();
  const stores = useStores();
  const lang = useTranslationLang();
  const [promptIndex, setPromptIndex] = useState(0);
  const [results, setResults] = useState([]);

  const {data, error, isFetching, refetch} = useProgressiveQuery({
    queryKey: ['formsRound', useId()],
    load({signal, onProgress}) {
      const {attempts} = stores.formsTrainer.getState();
      return formsTrainer.loadRound(
        {kind, level, lang, misses: findMisses(attempts, {kind, level})},
        {signal, onProgress: prompts => onProgress({prompts})},
      );
    },
  });
  const prompts = data?.prompts ?? [];
  const prompt = prompts[promptIndex];

  function submitAnswer(answer) {
    const check = checkAnswer(answer, prompt);
    stores.formsTrainer.getState().recordAttempt({
      kind,
      level,
      wordId: prompt.wordId,
      formLabel: prompt.formCode,
      answer,
      correct: check.isCorrect,
    });
    stores.activity.getState().recordActions();
    playAnswerHaptics(check.isCorrect);
    setResults([...results, {prompt, answer, ...check}]);
  }

  return {
    prompt,
    promptIndex,
    promptCount: isFetching ? ROUND_LENGTH : prompts.length,
    result: results[promptIndex],
    results,
    isFinished: !prompt && !isFetching && results.length > 0,
    fallbackErrorKind: data?.errorKind,
    error: isFetching ? null : error,
    retry: refetch,
    submitAnswer,
    showNextPrompt: () => setPromptIndex(results.length),
  };
}
