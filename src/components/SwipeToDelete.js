import {StyleSheet, View} from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import {useColors} from '../theme/index.js';
import Icon from './Icon.js';

const DELETE_THRESHOLD = 96;

/** The windowSize of a list of these rows. Each owns gesture handlers, so few are mounted. */
export const SWIPE_LIST_WINDOW_SIZE = 5;

/**
 * Calls onDelete when its row is swiped left. renderRow receives the props
 * that give the row the same action, named label, for screen readers.
 */
const SwipeToDelete = ({label, onDelete, renderRow}) => {
  const colors = useColors();

  const renderDeleteAction = () => (
    <View style={[styles.action, {backgroundColor: colors.error}]}>
      <Icon name="trash-can-outline" color="onError" />
    </View>
  );

  return (
    <Swipeable
      rightThreshold={DELETE_THRESHOLD}
      renderRightActions={renderDeleteAction}
      onSwipeableWillOpen={() => onDelete()}>
      {renderRow({
        accessibilityActions: [{name: 'delete', label}],
        onAccessibilityAction: ({nativeEvent}) => {
          if (nativeEvent.actionName === 'delete') {
            onDelete();
          }
        },
      })}
    </Swipeable>
  );
};

const styles = StyleSheet.create({
  action: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: 26,
  },
});

export default SwipeToDelete;
