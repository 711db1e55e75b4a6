import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText, Button, LanguageTag, ListRow} from '../../components/index.js';
import {useTranslationLang} from '../../store/StoresContext.js';
import {BUTTON_RADIUS, GAP, useColors} from '../../theme/index.js';

/** The options of item. onAnswer receives the chosen one, or null for "I don't know". */
const OptionList = ({item, isCompact, onAnswer}) => {
  const {t} = useTranslation('placement');
  const colors = useColors();
  const lang = useTranslationLang();

  return (
    <View style={isCompact ? styles.compactList : styles.list}>
      {item.options.map(option => (
        <ListRow
          key={option}
          aria-label={option}
          accessibilityLanguage={item.lang}
          style={[styles.option, {borderColor: colors.divider}]}
          onPress={() => onAnswer(option)}>
          <AppText variant="title" style={styles.optionText}>
            {option}
          </AppText>
          {item.lang !== lang && <LanguageTag lang={item.lang} />}
        </ListRow>
      ))}
      <Button
        variant="text"
        label={t('unknown')}
        onPress={() => onAnswer(null)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  list: {gap: GAP},
  compactList: {gap: 6},
  option: {borderWidth: 1.5, borderRadius: BUTTON_RADIUS},
  optionText: {flex: 1},
});

export default OptionList;
