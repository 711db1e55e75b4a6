import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {Dialog, Portal} from 'react-native-paper';
import AppText from './AppText.js';
import Button from './Button.js';

/** Asks before an action that discards something. */
const ConfirmDialog = ({
  isVisible,
  title,
  message,
  confirmLabel,
  onConfirm,
  onCancel,
}) => {
  const {t} = useTranslation();

  return (
    <Portal>
      <Dialog visible={isVisible} onDismiss={onCancel} style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText color="secondaryText" style={styles.message}>
            {message}
          </AppText>
          <Button
            variant="negative"
            label={confirmLabel}
            onPress={() => onConfirm()}
          />
          <Button
            variant="text"
            label={t('cancel')}
            onPress={() => onCancel()}
          />
        </ScrollView>
      </Dialog>
    </Portal>
  );
};

const styles = StyleSheet.create({
  dialog: {maxHeight: '90%'},
  content: {gap: 8, paddingHorizontal: 24, paddingBottom: 16},
  message: {marginBottom: 12},
});

export default ConfirmDialog;
