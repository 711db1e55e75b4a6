import {useTheme} from 'react-native-paper';

export const useColors = () => useTheme().colors;
