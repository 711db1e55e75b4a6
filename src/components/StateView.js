import {StyleSheet, View} from 'react-native';
import AppText from './AppText.js';
import Button from './Button.js';
import Illustration from './Illustration.js';
import {useAnnouncement} from './useAnnouncement.js';

/**
 * An empty or error state. action holds the props of its Button; children
 * follow it. isCompact omits the illustration, for the space above a keyboard.
 */
const StateView = ({
  icon,
  title,
  message,
  action,
  isCompact = false,
  children,
}) => {
  useAnnouncement(title);

  return (
    <View style={styles.container}>
      {!isCompact && <Illustration icon={icon} />}
      <View style={styles.texts}>
        <AppText role="heading" variant="heading" style={styles.text}>
          {title}
        </AppText>
        {message && (
          <AppText color="secondaryText" style={styles.text}>
            {message}
          </AppText>
        )}
      </View>
      {action && <Button style={styles.action} {...action} />}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 20,
    paddingHorizontal: 12,
    paddingVertical: 24,
  },
  texts: {alignSelf: 'stretch', gap: 6},
  text: {textAlign: 'center'},
  action: {minWidth: 170, maxWidth: '100%', paddingHorizontal: 28},
});

export default StateView;
