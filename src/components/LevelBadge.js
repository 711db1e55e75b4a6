import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useColors} from '../theme/index.js';
import AppText from './AppText.js';

const LevelBadge = ({level, style}) => {
  const {t} = useTranslation();
  const colors = useColors();

  return (
    <View
      style={[styles.badge, {backgroundColor: colors.levels[level]}, style]}>
      <AppText
        aria-label={t('level', {level})}
        variant="captionStrong"
        color="onLevel">
        {level}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    minWidth: 30,
    alignItems: 'center',
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: 8,
  },
});

export default LevelBadge;
