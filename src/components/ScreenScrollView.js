import {ScrollView, StyleSheet} from 'react-native';
import {SCREEN_MARGIN} from '../theme/index.js';

const ScreenScrollView = ({contentContainerStyle, ...props}) => (
  <ScrollView
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={[styles.content, contentContainerStyle]}
    {...props}
  />
);

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: SCREEN_MARGIN,
  },
});

/** The same margins, for the contentContainerStyle of a virtualized list. */
export const screenContentStyle = styles.content;

export default ScreenScrollView;
