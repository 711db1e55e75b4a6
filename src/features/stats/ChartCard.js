import {StyleSheet, View} from 'react-native';
import {AppText, Card} from '../../components/index.js';
import {GAP} from '../../theme/index.js';

const ChartCard = ({title, note, children}) => (
  <Card style={styles.card}>
    <View style={styles.header}>
      <AppText role="heading" variant="bodyStrong">
        {title}
      </AppText>
      {note && (
        <AppText variant="secondary" color="secondaryText">
          {note}
        </AppText>
      )}
    </View>
    {children}
  </Card>
);

const styles = StyleSheet.create({
  card: {gap: GAP},
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: GAP,
  },
});

export default ChartCard;
