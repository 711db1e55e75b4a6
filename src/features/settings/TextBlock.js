import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/index.js';

const TextBlock = ({title, children}) => (
  <View accessible style={styles.block}>
    <AppText variant="bodyStrong">{title}</AppText>
    <AppText variant="secondary" color="secondaryText">
      {children}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  block: {gap: 2, paddingHorizontal: 16, paddingVertical: 14},
});

export default TextBlock;
