import {Platform, StyleSheet, View} from 'react-native';
import {AppText, Icon, Touchable} from '../components/index.js';
import {FONTS, useColors} from '../theme/index.js';

// The tab role has no VoiceOver trait.
export const TAB_ROLE = Platform.select({ios: 'button', default: 'tab'});

const TabBar = ({state, descriptors, navigation, insets}) => {
  const colors = useColors();

  const selectTab = (route, isSelected) => {
    // The tab's stack listens to this event and returns to its first screen.
    navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    if (!isSelected) {
      navigation.navigate(route.name);
    }
  };

  const renderTab = (route, index) => {
    const {title, tabBarIconName} = descriptors[route.key].options;
    const isSelected = index === state.index;
    const color = isSelected ? 'primary' : 'secondaryText';
    const backgroundColor = isSelected
      ? colors.primaryContainer
      : colors.surface;
    return (
      <Touchable
        key={route.key}
        role={TAB_ROLE}
        aria-selected={isSelected}
        accessibilityShowsLargeContentViewer
        accessibilityLargeContentTitle={title}
        onPress={() => selectTab(route, isSelected)}
        style={styles.tab}>
        <View style={[styles.indicator, {backgroundColor}]}>
          <Icon name={tabBarIconName} color={color} />
        </View>
        <AppText
          variant="caption"
          color={color}
          numberOfLines={1}
          allowFontScaling={false}
          style={styles.label}>
          {title}
        </AppText>
      </Touchable>
    );
  };

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom,
          backgroundColor: colors.surface,
          borderTopColor: colors.divider,
        },
      ]}>
      {state.routes.map(renderTab)}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', borderTopWidth: 1},
  tab: {flex: 1, alignItems: 'center', gap: 3, paddingTop: 8, paddingBottom: 6},
  indicator: {
    width: 56,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 16,
  },
  label: {fontFamily: FONTS.medium, fontSize: 11},
});

export default TabBar;
