import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import {useColors} from '../theme/index.js';

/** A decorative icon in a named theme color. Screen readers skip it. */
const Icon = ({name, size = 24, color = 'text', style}) => {
  const colors = useColors();

  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={style}
    />
  );
};

export default Icon;
