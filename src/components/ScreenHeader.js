import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from './AppText.js';
import IconButton from './IconButton.js';

/** The header of a pushed screen: Back, an optional title, then children. */
const ScreenHeader = ({title, children}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.header}>
      <IconButton
        icon="chevron-left"
        size={30}
        label={t('back')}
        onPress={() => navigation.goBack()}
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
