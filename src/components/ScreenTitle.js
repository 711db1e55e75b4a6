import {StyleSheet, View} from 'react-native';
import {GAP, SCREEN_MARGIN} from '../theme/index.js';
import AppText from './AppText.js';

/** The header of a tab's first screen. children appear at its end. */
const ScreenTitle = ({title, children}) => (
  <View style={styles.header}>
    <AppText role="heading" variant="screenTitle" style={styles.title}>
      {title}
    </AppText>
    {children}
  </View>
);

const styles = StyleSheet.create({
  header: {
    minHeight: 64,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: GAP,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 8,
  },
  title: {flexShrink: 1, paddingLeft: 4},
});

export default ScreenTitle;
