import {StyleSheet, View} from 'react-native';
import {CARD_RADIUS, useColors} from '../theme/index.js';

/** A rounded surface. Pass isPadded={false} for a card of full-width rows. */
const Card = ({color = 'surface', isPadded = true, style, ...props}) => {
  const colors = useColors();

  return (
    <View
      style={[
        styles.card,
        isPadded && styles.padded,
        {backgroundColor: colors[color]},
        style,
      ]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  card: {borderRadius: CARD_RADIUS, overflow: 'hidden'},
  padded: {padding: 16},
});

export default Card;
