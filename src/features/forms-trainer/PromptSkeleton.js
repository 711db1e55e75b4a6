import {StyleSheet} from 'react-native';
import {Card, LoadingView, Skeleton} from '../../components/index.js';
import {
  BUTTON_HEIGHT,
  BUTTON_RADIUS,
  GAP,
  SCREEN_MARGIN,
} from '../../theme/index.js';

const PromptSkeleton = () => (
  <LoadingView style={styles.container}>
    <Card style={styles.card}>
      <Skeleton width="45%" height={44} radius={12} />
      <Skeleton width="25%" />
      <Skeleton width="75%" height={60} radius={BUTTON_RADIUS} />
    </Card>
    <Skeleton height={BUTTON_HEIGHT} radius={BUTTON_RADIUS} />
  </LoadingView>
);

const styles = StyleSheet.create({
  container: {gap: GAP, paddingHorizontal: SCREEN_MARGIN},
  card: {alignItems: 'center', gap: GAP, paddingVertical: 24},
});

export default PromptSkeleton;
