import {StyleSheet, View} from 'react-native';
import {CardRow, LoadingView, Skeleton} from '../../components/index.js';

const ROW_WIDTHS = [
  {title: 96, gloss: 150},
  {title: 132, gloss: 110},
  {title: 80, gloss: 170},
  {title: 116, gloss: 130},
];

const ResultSkeleton = () => (
  <LoadingView>
    <Skeleton width={140} height={12} style={styles.label} />
    {ROW_WIDTHS.map((widths, index) => (
      <CardRow key={index} index={index} rowCount={ROW_WIDTHS.length}>
        <View style={styles.row}>
          <View style={styles.texts}>
            <Skeleton width={widths.title} height={18} />
            <Skeleton width={widths.gloss} height={12} />
          </View>
          <Skeleton width={30} height={22} />
        </View>
      </CardRow>
    ))}
  </LoadingView>
);

const styles = StyleSheet.create({
  label: {marginTop: 22, marginBottom: 10, marginHorizontal: 4},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 16,
    paddingVertical: 14,
  },
  texts: {flex: 1, gap: 9},
});

export default ResultSkeleton;
