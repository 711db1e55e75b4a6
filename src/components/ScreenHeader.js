import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from './AppText.js';
import IconButton from './IconButton.js';
import {useScreenActions} from './useScreenActions.js';

/** The header of a pushed screen: Back, an optional title, then children. */
const ScreenHeader = ({title, children}) => {
  const {t} = useTranslation();
  const {closeScreen} = useScreenActions();

  return (
    <View style={styles.header}>
      <IconButton
        icon="chevron-left"
        size={30}
        label={t('back')}
        onPress={closeScreen}
      />
      <View style={styles.title}>
        {title && (
          <AppText role="heading" variant="title">
            {title}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    padding: 8,
  },
  title: {flex: 1},
});

export default ScreenHeader;
