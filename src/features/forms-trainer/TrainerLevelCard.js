import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText, Card, Icon, Touchable} from '../../components/index.js';
import {GAP} from '../../theme/index.js';
import {LevelTile} from '../learn/index.js';
import UnlockProgress from './UnlockProgress.js';
import {useIsLevelUnlocked} from './useIsLevelUnlocked.js';

// Forms of "sõber" (friend) and "lugema" (to read) that each level asks for.
const EXAMPLES = {
  noun: {
    A1: 'sõbra, sõpra, sõbrad',
    A2: 'sõbrale, sõbrast, sõbraga',
    B1: 'sõbraks, sõbrana, sõprade',
    B2: 'sõpradele, sõpradega',
    C1: 'sõpradeks, sõpradeta',
  },
  verb: {
    A1: 'loen, loeb, ei loe',
    A2: 'lugesin, lugege, lugeda',
    B1: 'loeksin, lugenud, loetud',
    B2: 'loetakse, loeti, lugedes',
    C1: 'lugevat, lugenuks, lugegu',
  },
};

const TrainerLevelCard = ({kind, level, onPress}) => {
  const {t} = useTranslation('formsTrainer');
  const isUnlocked = useIsLevelUnlocked({kind, level});

  return (
    <Touchable disabled={!isUnlocked} onPress={onPress}>
      <Card style={styles.card}>
        <View style={styles.row}>
          <LevelTile level={level} size={56} />
          <View style={styles.texts}>
            <AppText variant="bodyStrong">
              {t(`topics.${kind}.${level}`)}
            </AppText>
            <AppText variant="estonianSecondary" color="secondaryText">
              {EXAMPLES[kind][level]}
            </AppText>
          </View>
          <Icon
            name={isUnlocked ? 'play-circle' : 'lock-outline'}
            size={isUnlocked ? 32 : 24}
            color={isUnlocked ? 'primary' : 'secondaryText'}
          />
        </View>
        {!isUnlocked && <UnlockProgress kind={kind} level={level} />}
      </Card>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  card: {gap: 8, padding: 12},
  row: {flexDirection: 'row', alignItems: 'center', gap: GAP},
  texts: {flex: 1},
});

export default TrainerLevelCard;
