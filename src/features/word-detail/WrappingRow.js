import {StyleSheet, View} from 'react-native';

/** A row whose children continue on the next line when they do not fit. */
const WrappingRow = ({style, ...props}) => (
  <View style={[styles.row, style]} {...props} />
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    rowGap: 4,
  },
});

export default WrappingRow;
