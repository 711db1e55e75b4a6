import {StyleSheet} from 'react-native';
import AppText from './AppText.js';

const SectionLabel = ({style, children}) => (
  <AppText
    role="heading"
    variant="captionStrong"
    color="secondaryText"
    style={[styles.label, style]}>
    {children}
  </AppText>
);

const styles = StyleSheet.create({
  label: {
    paddingTop: 20,
    paddingBottom: 8,
    paddingHorizontal: 4,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
});

export default SectionLabel;
