import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';
import {AppText, Button, useScreenActions} from '../../components/index.js';
import {GAP} from '../../theme/index.js';
import {ExampleText, GovernmentList} from '../word-detail/index.js';
import CardMeaning from './CardMeaning.js';
import RevealView from './RevealView.js';

const CardAnswer = ({card, isRevealed, onReveal}) => {
  const {t} = useTranslation('learn');
  const {openWord} = useScreenActions();
  const {word, gloss, forms, example} = card;

  return (
    <View style={styles.container}>
      <RevealView isRevealed={isRevealed} style={styles.answer}>
        <CardMeaning gloss={gloss} otherTranslations={card.otherTranslations} />
        <GovernmentList
          governments={card.governments}
          style={styles.governments}
        />
        {example && (
          <ExampleText
            text={example}
            word={{lemma: word.lemma, forms}}
            style={styles.text}
          />
        )}
        {card.hasEntry && (
          <Button
            variant="text"
            icon="book-open-outline"
            label={t('card.details')}
            style={styles.detailsButton}
            onPress={() => openWord({word})}
          />
        )}
      </RevealView>
      {!isRevealed && (
        // A shortcut for touch; screen readers use the Reveal button.
        <Pressable
          accessible={false}
          style={[StyleSheet.absoluteFill, styles.hint]}
          onPress={onReveal}>
          <AppText color="secondaryText" style={styles.text}>
            {t('card.hint')}
          </AppText>
        </Pressable>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {flexGrow: 1},
  answer: {
    flexGrow: 1,
    minHeight: 170,
    alignItems: 'center',
    gap: GAP,
    paddingTop: 24,
  },
  governments: {justifyContent: 'center'},
  detailsButton: {marginTop: 'auto'},
  hint: {paddingTop: 26, paddingHorizontal: 8},
  text: {alignSelf: 'stretch', textAlign: 'center'},
});

export default CardAnswer;
