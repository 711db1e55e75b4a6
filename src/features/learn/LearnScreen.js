import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Screen,
  ScreenScrollView,
  ScreenTitle,
  SectionLabel,
} from '../../components/index.js';
import {useCurrentTime} from '../../services/hooks/index.js';
import {GAP} from '../../theme/index.js';
import LevelButton from './LevelButton.js';
import ModeTile from './ModeTile.js';
import {useCardPrefetch} from './useCardPrefetch.js';
import {useLevelProgress} from './useLevelProgress.js';
import WordListNotice from './WordListNotice.js';

const LearnScreen = ({navigation}) => {
  const {t} = useTranslation('learn');
  const levelProgress = useLevelProgress();
  const now = useCurrentTime();
  useCardPrefetch();

  return (
    <Screen>
      <ScreenTitle title={t('title')} />
      <ScreenScrollView>
        <WordListNotice style={styles.notice} />
        <View style={styles.modes}>
          <ModeTile
            isPrimary
            icon="timer-outline"
            title={t('modes.placement.title')}
            subtitle={t('modes.placement.subtitle')}
            onPress={() => navigation.navigate('Placement')}
          />
          <ModeTile
            icon="form-textbox"
            title={t('modes.forms.title')}
            subtitle={t('modes.forms.subtitle')}
            onPress={() => navigation.navigate('FormsSetup')}
          />
        </View>
        <SectionLabel>{t('levelsTitle')}</SectionLabel>
        <View style={styles.levels}>
          {levelProgress.map(progress => (
            <LevelButton
              key={progress.level}
              progress={progress}
              now={now}
              onPress={() =>
                navigation.navigate('Flashcards', {
                  deck: 'level',
                  level: progress.level,
                })
              }
            />
          ))}
        </View>
      </ScreenScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  notice: {marginBottom: GAP},
  modes: {flexDirection: 'row', flexWrap: 'wrap', gap: GAP},
  levels: {gap: GAP},
});

export default LearnScreen;
