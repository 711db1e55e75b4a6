import {StyleSheet, View} from 'react-native';
import {LoadingView, Skeleton} from '../../components/index.js';

const SenseSkeleton = () => (
  <LoadingView style={styles.row}>
    <Skeleton width={25} height={25} radius={13} />
    <View style={styles.lines}>
      <Skeleton width="55%" height={18} />
      <Skeleton width="90%" height={12} />
      <Skeleton width="75%" height={14} />
    </View>
  </LoadingView>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 12, padding: 16},
  lines: {flex: 1, gap: 12, paddingTop: 3},
});

export default SenseSkeleton;
