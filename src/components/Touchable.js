import {Pressable, StyleSheet} from 'react-native';

/** A Pressable that has a role and dims while it is pressed. */
const Touchable = ({role = 'button', style, ...props}) => (
  <Pressable
    role={role}
    style={({pressed}) => [style, pressed && styles.pressed]}
    {...props}
  />
);

const styles = StyleSheet.create({
  pressed: {opacity: 0.6},
});

export default Touchable;
