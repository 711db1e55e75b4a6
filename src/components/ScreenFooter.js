import {StyleSheet, View} from 'react-native';
import {SCREEN_MARGIN} from '../theme/index.js';

/** Holds a screen's main buttons below its scrolling content. */
const ScreenFooter = ({style, children}) => (
  <View style={[styles.footer, style]}>{children}</View>
);

const styles = StyleSheet.create({
  footer: {gap: 8, padding: SCREEN_MARGIN, paddingTop: 8},
});

export default ScreenFooter;
