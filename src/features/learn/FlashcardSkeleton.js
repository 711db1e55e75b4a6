import {StyleSheet} from 'react-native';
import {
  Card,
  LoadingView,
  ScreenFooter,
  Skeleton,
} from '../../components/index.js';
import {
  BUTTON_HEIGHT,
  BUTTON_RADIUS,
  SCREEN_MARGIN,
} from '../../theme/index.js';

const FlashcardSkeleton = () => (
  <LoadingView style={styles.container}>
    <Card style={styles.card}>
      <Skeleton width={70} height={22} />
      <Skeleton width="60%" height={44} radius={12} />
      <Skeleton width={46} height={46} radius={23} />
    </Card>
    <ScreenFooter>
      <Skeleton height={BUTTON_HEIGHT} radius={BUTTON_RADIUS} />
    </ScreenFooter>
  </LoadingView>
);

const styles = StyleSheet.create({
  container: {flex: 1},
  card: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 20,
    marginHorizontal: SCREEN_MARGIN,
    marginBottom: 8,
    paddingBottom: '50%',
  },
});

export default FlashcardSkeleton;
