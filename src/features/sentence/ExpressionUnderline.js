import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText, Touchable} from '../../components/index.js';
import {MIN_TOUCH_SIZE} from '../../theme/index.js';

export const CHIP_GAP = 6;
const LINE_HEIGHT = 4;

/** The part of an expression's underline below one chip. */
const ExpressionUnderline = ({
  expression,
  joinsPrevious,
  joinsNext,
  onPress,
}) => {
  const {t} = useTranslation('sentence');

  return (
    <Touchable
      aria-label={t('expressionLabel', {lemma: expression.lemma})}
      onPress={onPress}
      style={styles.touchTarget}>
      <View
        style={[
          styles.line,
          joinsNext && styles.joinedLine,
          {backgroundColor: expression.color},
        ]}
      />
      {expression.number && !joinsPrevious && (
        <AppText variant="captionStrong" color="secondaryText">
          {expression.number}
        </AppText>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  // The target starts over the lower edge of the chip, which is tall enough to spare it.
  touchTarget: {minHeight: MIN_TOUCH_SIZE, marginTop: -24, paddingTop: 20},
  line: {height: LINE_HEIGHT, borderRadius: LINE_HEIGHT / 2},
  joinedLine: {marginRight: -(CHIP_GAP + LINE_HEIGHT)},
});

export default ExpressionUnderline;
