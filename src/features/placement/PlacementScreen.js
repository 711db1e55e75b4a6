import {useQuery} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ErrorState,
  Screen,
  ScreenScrollView,
  SessionHeader,
  useScreenActions,
} from '../../components/index.js';
import {CEFR_LEVELS} from '../../linguistics/levels.js';
import {useServices} from '../../services/hooks/index.js';
import {useStores, useTranslationLang} from '../../store/StoresContext.js';
import PlacementIntro from './PlacementIntro.js';
import PlacementQuestions from './PlacementQuestions.js';
import PlacementResult from './PlacementResult.js';
import {recordPlacement} from './recordPlacement.js';

const PlacementScreen = ({route, navigation}) => {
  const {t} = useTranslation('placement');
  const services = useServices();
  const stores = useStores();
  const lang = useTranslationLang();
  const [isRunning, setIsRunning] = useState(false);
  const [finalAnswers, setFinalAnswers] = useState(null);

  // The items load while the learner reads the intro.
  const {
    data: items,
    error,
    refetch,
  } = useQuery({
    queryKey: ['placementTest', route.key],
    queryFn: ({signal}) => services.learning.loadPlacementTest({lang, signal}),
  });

  const {closeScreen} = useScreenActions();

  function finishTest(answers) {
    recordPlacement({items, answers}, services, stores);
    setFinalAnswers(answers);
    setIsRunning(false);
  }

  if (isRunning) {
    return (
      <Screen>
        <PlacementQuestions items={items} onFinish={finishTest} />
      </Screen>
    );
  }

  return (
    <Screen>
      <SessionHeader onClose={closeScreen} />
      {error && (
        <ScreenScrollView>
          <ErrorState
            errorKind={error.kind}
            onRetry={refetch}
            {...(error.kind === 'offline' && {message: t('offlineMessage')})}
          />
        </ScreenScrollView>
      )}
      {!error && !finalAnswers && (
        <PlacementIntro
          isReady={items !== undefined}
          isRetake={CEFR_LEVELS.some(
            level => stores.learning[level].getState().placementPct > 0,
          )}
          onStart={() => setIsRunning(true)}
        />
      )}
      {finalAnswers && (
        <PlacementResult
          items={items}
          answers={finalAnswers}
          onStudy={level =>
            navigation.replace('Flashcards', {deck: 'level', level})
          }
          onDone={closeScreen}
        />
      )}
    </Screen>
  );
};

export default PlacementScreen;
