import {StyleSheet, View} from 'react-native';
import {Card, Skeleton} from '../../components/index.js';

const LABEL_WIDTHS = ['30%', '24%', '27%'];

const FormsSkeleton = () => (
  <Card style={styles.card}>
    {LABEL_WIDTHS.map(labelWidth => (
      <View key={labelWidth} style={styles.row}>
        <Skeleton width={labelWidth} style={styles.label} />
        <Skeleton width="22%" />
        <Skeleton width="26%" />
      </View>
    ))}
  </Card>
);

const styles = StyleSheet.create({
  card: {gap: 28, paddingVertical: 22},
  row: {flexDirection: 'row', gap: 20},
  label: {marginRight: 'auto'},
});

export default FormsSkeleton;
