import {StyleSheet, View} from 'react-native';
import {AppText, Card, Icon} from '../../components/index.js';

const StreakCard = ({icon, iconColor, dayCount, label, ...props}) => (
  <Card accessible style={styles.card} {...props}>
    <Icon name={icon} size={34} color={dayCount > 0 ? iconColor : 'outline'} />
    <View style={styles.texts}>
      <AppText variant="screenTitle">{dayCount}</AppText>
      <AppText variant="secondary" color="secondaryText">
        {label}
      </AppText>
    </View>
  </Card>
);

const styles = StyleSheet.create({
  // Two cards share a row until a label needs more room.
  card: {
    minWidth: '47%',
    maxWidth: '100%',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    padding: 12,
  },
  texts: {flexShrink: 1},
});

export default StreakCard;
