import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button, Icon, Touchable} from '../../components/index.js';
import {BUTTON_HEIGHT, BUTTON_RADIUS, useColors} from '../../theme/index.js';

/** "Check", or "I don't know" while the field is empty. isCompact shows only an icon. */
const SubmitButton = ({hasAnswer, isCompact = false, onPress}) => {
  const {t} = useTranslation('formsTrainer');
  const colors = useColors();
  const label = t(hasAnswer ? 'check' : 'showAnswer');

  if (!isCompact) {
    const variant = hasAnswer ? 'primary' : 'tonal';
    return <Button variant={variant} label={label} onPress={onPress} />;
  }
  const backgroundColor = hasAnswer ? colors.primary : colors.primaryContainer;
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.iconButton, {backgroundColor}]}>
      {hasAnswer ? (
        <Icon name="arrow-right" color="onPrimary" />
      ) : (
        <Icon name="help" color="primary" />
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  iconButton: {
    width: BUTTON_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: BUTTON_RADIUS,
  },
});

export default SubmitButton;
