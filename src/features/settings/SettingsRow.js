import {StyleSheet, View} from 'react-native';
import {AppText, Icon, ListRow} from '../../components/index.js';

const SettingsRow = ({
  icon,
  label,
  value,
  isDestructive = false,
  trailing,
  ...props
}) => (
  <ListRow {...props}>
    <Icon name={icon} size={22} color={isDestructive ? 'error' : 'primary'} />
    <View style={styles.texts}>
      <AppText color={isDestructive ? 'error' : 'text'} style={styles.text}>
        {label}
      </AppText>
      {value && (
        <AppText color="secondaryText" style={styles.text}>
          {value}
        </AppText>
      )}
    </View>
    {trailing}
  </ListRow>
);

const styles = StyleSheet.create({
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  text: {flexShrink: 1},
});

export default SettingsRow;
