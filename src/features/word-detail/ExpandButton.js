import {StyleSheet} from 'react-native';
import {AppText, Divider, Icon, ListRow} from '../../components/index.js';

/** The last row of a card, which shows or hides the rest of its content. */
const ExpandButton = ({label, isExpanded, onChange}) => (
  <>
    <Divider />
    <ListRow
      aria-label={label}
      aria-expanded={isExpanded}
      style={styles.row}
      onPress={() => onChange(!isExpanded)}>
      <AppText variant="bodyStrong" color="primary" style={styles.label}>
        {label}
      </AppText>
      <Icon
        name={isExpanded ? 'chevron-up' : 'chevron-down'}
        size={20}
        color="primary"
      />
    </ListRow>
  </>
);

const styles = StyleSheet.create({
  row: {minHeight: 48, justifyContent: 'center', gap: 4},
  label: {flexShrink: 1, textAlign: 'center'},
});

export default ExpandButton;
