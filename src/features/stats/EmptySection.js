import {StyleSheet, View} from 'react-native';
import {AppText, Icon, Pill} from '../../components/index.js';
import {BUTTON_RADIUS, GAP, useColors} from '../../theme/index.js';

/** The empty state of one card. action holds the props of its Pill. */
const EmptySection = ({icon, message, action}) => {
  const colors = useColors();

  return (
    <View style={styles.row}>
      <View style={[styles.tile, {backgroundColor: colors.primaryContainer}]}>
        <Icon name={icon} size={28} color="primary" />
      </View>
      <View style={styles.content}>
        <AppText variant="secondary" color="secondaryText">
          {message}
        </AppText>
        <Pill variant="tonal" {...action} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: GAP},
  tile: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: BUTTON_RADIUS,
  },
  content: {flex: 1, alignItems: 'flex-start', gap: 4},
});

export default EmptySection;
