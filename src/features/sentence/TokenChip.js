import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  AppText,
  GlossText,
  Skeleton,
  Touchable,
} from '../../components/index.js';
import {MIN_TOUCH_SIZE, useColors} from '../../theme/index.js';

const UNCERTAIN_STATUSES = ['guessed', 'unknown', 'failed'];

const CAPTION_KEYS_BY_STATUS = {
  pending: 'common:loading',
  known: 'captions.noTranslation',
  guessed: 'captions.guess',
  name: 'captions.name',
  unknown: 'captions.unknown',
  failed: 'captions.failed',
};

/** Returns {text, lang}: the token's gloss, or what stands in for a missing one. */
function getCaption(token, lang, t) {
  if (token.gloss) {
    return {text: token.gloss, lang: token.glossLang};
  }
  const key =
    token.kind === 'number'
      ? 'captions.number'
      : CAPTION_KEYS_BY_STATUS[token.status];
  return {text: t(key), lang};
}

const TokenChip = ({token, tokenIndex, lang, backgroundColor, onSelect}) => {
  const {t} = useTranslation('sentence');
  const colors = useColors();
  const caption = getCaption(token, lang, t);
  const isPending = token.status === 'pending';
  const isGuess = token.status === 'guessed';

  return (
    <Touchable
      aria-label={t(isGuess ? 'guessChipLabel' : 'chipLabel', {
        surface: token.surface,
        gloss: caption.text,
      })}
      accessibilityLanguage="et"
      disabled={isPending}
      onPress={() => onSelect({tokenIndex})}
      style={[
        styles.chip,
        {backgroundColor: backgroundColor ?? colors.background},
        UNCERTAIN_STATUSES.includes(token.status) && {
          borderStyle: 'dashed',
          borderColor: colors.outline,
        },
      ]}>
      <AppText variant="estonianTitle" style={styles.surface}>
        {token.surface}
      </AppText>
      {isPending ? (
        <Skeleton width={22} height={10} style={styles.skeleton} />
      ) : (
        <GlossText
          isCentered
          gloss={isGuess ? {...caption, text: `≈ ${caption.text}`} : caption}
          lang={lang}
        />
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  chip: {
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    marginBottom: 8,
    paddingHorizontal: 9,
    paddingTop: 5,
    paddingBottom: 6,
    borderRadius: 14,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  surface: {maxWidth: '100%', textAlign: 'center'},
  skeleton: {marginVertical: 5},
});

// A long text updates many times, and each update changes only a few tokens.
export default memo(TokenChip);
