import { useColorScheme } from 'react-native';
import { palettes, type Colors } from '../colors';

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? palettes.dark : palettes.light;
}
