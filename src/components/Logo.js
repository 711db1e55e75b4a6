import Svg, {Circle, Path, Rect} from 'react-native-svg';
import {useColors} from '../theme/index.js';

const Logo = ({size}) => {
  const colors = useColors();

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={28} fill={colors.brand} />
      <Path
        d="M35 47v13a15 15 0 0 0 30 0V47"
        fill="none"
        stroke={colors.onBrand}
        strokeWidth={13}
        strokeLinecap="round"
      />
      <Circle cx={35} cy={27} r={7.5} fill={colors.accent} />
      <Circle cx={65} cy={27} r={7.5} fill={colors.accent} />
    </Svg>
  );
};

export default Logo;
