import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Screen,
  ScreenHeader,
  ScreenScrollView,
} from '../../components/index.js';
import {CEFR_LEVELS} from '../../linguistics/levels.js';
import {useFormsTrainerStore} from '../../store/StoresContext.js';
import {GAP} from '../../theme/index.js';
import KindPicker from './KindPicker.js';
import TrainerLevelCard from './TrainerLevelCard.js';

const FormsSetupScreen = ({navigation}) => {
  const {t} = useTranslation('formsTrainer');
  const latestKind = useFormsTrainerStore(state => state.attempts.at(-1)?.kind);
  const [kind, setKind] = useState(latestKind ?? 'noun');

  return (
    <Screen>
      <ScreenHeader title={t('title')} />
      <ScreenScrollView contentContainerStyle={styles.content}>
        <KindPicker selectedKind={kind} onSelect={setKind} />
        {CEFR_LEVELS.map(level => (
          <TrainerLevelCard
            key={level}
            kind={kind}
            level={level}
            onPress={() => navigation.navigate('FormsRound', {kind, level})}
          />
        ))}
      </ScreenScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {gap: GAP},
});

export default FormsSetupScreen;
