import {StyleSheet, View} from 'react-native';
import {useColors} from '../theme/index.js';
import Icon from './Icon.js';

const Illustration = ({icon}) => {
  const colors = useColors();

  return (
    <View style={[styles.tile, {backgroundColor: colors.primaryContainer}]}>
      <Icon name={icon} size={52} color="primary" />
      <View style={[styles.dot, {backgroundColor: colors.accent}]} />
    </View>
  );
};

const styles = StyleSheet.create({
  tile: {
    width: 116,
    height: 116,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 38,
  },
  dot: {
    position: 'absolute',
    top: -2,
    right: -4,
    width: 24,
    height: 24,
    borderRadius: 12,
  },
});

export default Illustration;
