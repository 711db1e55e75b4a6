import {StyleSheet, View} from 'react-native';
import {LoadingView, Skeleton} from '../../components/index.js';
import {BUTTON_HEIGHT, BUTTON_RADIUS} from '../../theme/index.js';

const SupportSkeleton = () => {
  const tierRow = (
    <View style={styles.row}>
      <Skeleton height={62} radius={14} style={styles.tier} />
      <Skeleton height={62} radius={14} style={styles.tier} />
    </View>
  );

  return (
    <LoadingView style={styles.rows}>
      {tierRow}
      {tierRow}
      <Skeleton height={BUTTON_HEIGHT} radius={BUTTON_RADIUS} />
    </LoadingView>
  );
};

const styles = StyleSheet.create({
  rows: {gap: 8},
  row: {flexDirection: 'row', gap: 8},
  tier: {flex: 1},
});

export default SupportSkeleton;
