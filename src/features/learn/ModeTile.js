import {StyleSheet, useWindowDimensions} from 'react-native';
import {AppText, Card, Icon, Touchable} from '../../components/index.js';

// With large text the tiles exceed half of the row and stack.
const MIN_TILE_WIDTH = 130;

const ModeTile = ({icon, title, subtitle, isPrimary = false, onPress}) => {
  const {fontScale} = useWindowDimensions();

  return (
    <Touchable
      aria-label={title}
      accessibilityHint={subtitle}
      style={[styles.tile, {flexBasis: MIN_TILE_WIDTH * fontScale}]}
      onPress={onPress}>
      <Card color={isPrimary ? 'primary' : 'surface'} style={styles.card}>
        <Icon
          name={icon}
          size={28}
          color={isPrimary ? 'onPrimary' : 'primary'}
          style={styles.icon}
        />
        <AppText variant="bodyStrong" color={isPrimary ? 'onPrimary' : 'text'}>
          {title}
        </AppText>
        <AppText
          variant="secondary"
          color={isPrimary ? 'onPrimary' : 'secondaryText'}>
          {subtitle}
        </AppText>
      </Card>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  tile: {flexGrow: 1, flexShrink: 1},
  card: {flexGrow: 1, padding: 14, paddingRight: 6},
  icon: {marginBottom: 6},
});

export default ModeTile;
