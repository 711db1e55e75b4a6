import {useEffect, useState} from 'react';
import {View} from 'react-native';

/** Ignores touches for delayMs after it appears, when they were aimed at what it replaced. */
const InputDelayView = ({delayMs, style, children}) => {
  const [pointerEvents, setPointerEvents] = useState('none');

  useEffect(() => {
    const timeoutId = setTimeout(() => setPointerEvents('auto'), delayMs);
    return () => clearTimeout(timeoutId);
  }, [delayMs]);

  return <View style={[style, {pointerEvents}]}>{children}</View>;
};

export default InputDelayView;
