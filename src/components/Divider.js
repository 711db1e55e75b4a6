import {StyleSheet, View} from 'react-native';
import {useColors} from '../theme/index.js';

const Divider = () => {
  const colors = useColors();

  return <View style={[styles.divider, {backgroundColor: colors.divider}]} />;
};

const styles = StyleSheet.create({
  divider: {height: 1, alignSelf: 'stretch'},
});

export default Divider;
