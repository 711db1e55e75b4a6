import {StyleSheet, View} from 'react-native';
import {CARD_RADIUS, useColors} from '../theme/index.js';
import Divider from './Divider.js';

/** Row number index of rowCount sibling rows that together look like one card. */
const CardRow = ({index, rowCount, children}) => {
  const colors = useColors();

  return (
    <View
      style={[
        styles.row,
        index === 0 && styles.firstRow,
        index === rowCount - 1 && styles.lastRow,
        {backgroundColor: colors.surface},
      ]}>
      {index > 0 && <Divider />}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {overflow: 'hidden'},
  firstRow: {
    borderTopLeftRadius: CARD_RADIUS,
    borderTopRightRadius: CARD_RADIUS,
  },
  lastRow: {
    borderBottomLeftRadius: CARD_RADIUS,
    borderBottomRightRadius: CARD_RADIUS,
  },
});

export default CardRow;
