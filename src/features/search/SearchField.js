import {getStringAsync} from 'expo-clipboard';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, TextInput, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {Icon, IconButton, showToast} from '../../components/index.js';
import {truncateText} from '../../linguistics/tokenize.js';
import {CARD_RADIUS, FONTS} from '../../theme/index.js';

// The field has one line, and larger text would clip its placeholder.
const MAX_FONT_SCALE = 1.6;

const SearchField = ({
  hasText,
  isEditing,
  isSearching,
  onPaste,
  onClear,
  ...inputProps
}) => {
  const {t} = useTranslation('search');
  const {colors, dark} = useTheme();

  const pasteClipboard = async () => {
    // Denied permission and an empty clipboard have the same outcome.
    const clipboardText = await getStringAsync().catch(() => '');
    if (truncateText(clipboardText).text) {
      onPaste(clipboardText);
    } else {
      showToast(t('field.nothingToPaste'));
    }
  };

  return (
    <View
      style={[
        styles.field,
        {
          backgroundColor: colors.surface,
          borderColor: isEditing ? colors.primary : colors.surface,
        },
      ]}>
      <View aria-hidden style={styles.statusIcon}>
        {isSearching ? (
          <ActivityIndicator color={colors.primary} />
        ) : (
          <Icon name="magnify" color="secondaryText" />
        )}
      </View>
      <TextInput
        role="searchbox"
        aria-label={t('field.label')}
        placeholder={t('field.label')}
        placeholderTextColor={colors.secondaryText}
        cursorColor={colors.primary}
        selectionHandleColor={colors.primary}
        keyboardAppearance={dark ? 'dark' : 'light'}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        enterKeyHint="search"
        style={[styles.input, {color: colors.text}]}
        {...inputProps}
      />
      {hasText && (
        <IconButton
          icon="close-circle"
          size={20}
          color="secondaryText"
          label={t('field.clear')}
          onPress={onClear}
        />
      )}
      <IconButton
        icon="content-paste"
        color="primary"
        label={t('field.paste')}
        onPress={pasteClipboard}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  field: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    paddingRight: 2,
    borderRadius: CARD_RADIUS,
    borderWidth: 2,
  },
  statusIcon: {width: 24, marginRight: 10, alignItems: 'center'},
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    fontFamily: FONTS.regular,
    fontSize: 18,
  },
});

export default SearchField;
