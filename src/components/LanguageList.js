import {StyleSheet, View} from 'react-native';
import AppText from './AppText.js';
import CardRow from './CardRow.js';
import Icon from './Icon.js';
import ListRow from './ListRow.js';

// Each language is named in itself, whatever the interface language.
const NATIVE_LANGUAGE_NAMES = {
  en: 'English',
  ru: 'Русский',
  uk: 'Українська',
  fr: 'Français',
  de: 'Deutsch',
};

const LanguageList = ({languages, selectedLang, onSelect}) => (
  <View role="radiogroup">
    {languages.map((lang, index) => {
      const isSelected = lang === selectedLang;
      return (
        <CardRow key={lang} index={index} rowCount={languages.length}>
          <ListRow
            role="radio"
            aria-checked={isSelected}
            accessibilityLanguage={lang}
            isHighlighted={isSelected}
            onPress={() => onSelect(lang)}>
            <AppText
              variant={isSelected ? 'bodyStrong' : 'body'}
              style={styles.name}>
              {NATIVE_LANGUAGE_NAMES[lang]}
            </AppText>
            <Icon
              name={isSelected ? 'check-circle' : 'circle-outline'}
              color={isSelected ? 'primary' : 'outline'}
            />
          </ListRow>
        </CardRow>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  name: {flex: 1},
});

export default LanguageList;
