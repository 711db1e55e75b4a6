import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useColors} from '../theme/index.js';

/**
 * The root of a screen: keeps its content clear of system bars and the keyboard.
 * isCovered hides it from screen readers while a sheet lies over it.
 */
const Screen = ({avoidsKeyboard = false, isCovered = false, children}) => {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingBottom: isAboveTabBar ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View
      collapsable={false}
      aria-hidden={isCovered}
      style={[
        styles.fill,
        safeAreaPadding,
        {backgroundColor: colors.background},
      ]}>
      {/* Edge-to-edge Android does not resize the window, so it needs padding too. */}
      <KeyboardAvoidingView
        enabled={avoidsKeyboard}
        behavior="padding"
        style={styles.fill}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
});

export default Screen;
