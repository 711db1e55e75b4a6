import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet, TextInput, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {AppText, Icon} from '../../components/index.js';
import {BUTTON_HEIGHT, BUTTON_RADIUS, FONTS} from '../../theme/index.js';

// Some Android keyboards ignore autoCorrect, but none suggests in a password.
const KEYBOARD_TYPE = Platform.select({
  android: 'visible-password',
  default: 'default',
});

/** cue is a word that precedes the answer, such as "ma". result makes the field read-only. */
const AnswerField = ({cue, value, result, ...inputProps}) => {
  const {t} = useTranslation('formsTrainer');
  const {colors, dark} = useTheme();
  const resultColor = result?.isCorrect ? 'success' : 'error';
  const borderColor = colors[result ? resultColor : 'primary'];

  return (
    <View
      style={[styles.field, {backgroundColor: colors.surface, borderColor}]}>
      {cue && (
        <AppText variant="estonianBody" color="primary" style={styles.cue}>
          {cue}
        </AppText>
      )}
      <TextInput
        aria-label={t('answerLabel')}
        placeholder={result || cue ? '…' : t('answerLabel')}
        placeholderTextColor={colors.secondaryText}
        selectionColor={colors.brand}
        keyboardAppearance={dark ? 'dark' : 'light'}
        keyboardType={KEYBOARD_TYPE}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        importantForAutofill="no"
        autoFocus
        enterKeyHint="done"
        submitBehavior="submit"
        readOnly={Boolean(result)}
        style={[
          styles.input,
          {color: colors.text},
          value === '' && styles.placeholder,
        ]}
        value={value}
        {...inputProps}
      />
      {result && (
        <Icon
          name={result.isCorrect ? 'check-circle' : 'close-circle'}
          color={resultColor}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: {
    flex: 1,
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
    borderRadius: BUTTON_RADIUS,
    borderWidth: 2,
  },
  cue: {fontSize: 20, lineHeight: 28},
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    fontFamily: FONTS.estonian,
    fontSize: 20,
  },
  placeholder: {fontFamily: FONTS.regular, fontSize: 17},
});

export default AnswerField;
