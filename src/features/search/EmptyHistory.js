import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Card,
  Divider,
  Icon,
  StateView,
  useScreenActions,
} from '../../components/index.js';
import SentenceRow from './SentenceRow.js';

// An inflected word and a split phrasal verb show what the app can do.
const EXAMPLE_WORD = 'sõbraga';
const EXAMPLE_SENTENCE = 'Ma ei saa sellest aru.';

const EmptyHistory = ({isCompact, onTryWord}) => {
  const {t} = useTranslation('search');
  const {openSentence} = useScreenActions();
  const arrow = <Icon name="arrow-right" size={20} color="primary" />;

  return (
    <View style={styles.container}>
      <View>
        <StateView
          icon="text-search"
          isCompact={isCompact}
          title={t('history.empty.title')}
          message={t('history.empty.message')}
        />
      </View>
      <Card isPadded={false}>
        <SentenceRow
          text={EXAMPLE_WORD}
          caption={t('history.empty.tryWord')}
          trailing={arrow}
          onPress={() => onTryWord(EXAMPLE_WORD)}
        />
        <Divider />
        <SentenceRow
          text={EXAMPLE_SENTENCE}
          caption={t('history.empty.trySentence')}
          trailing={arrow}
          onPress={() => openSentence({text: EXAMPLE_SENTENCE})}
        />
      </Card>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {flexGrow: 1, justifyContent: 'center'},
});

export default EmptyHistory;
