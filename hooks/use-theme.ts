import { useColorScheme } from 'react-native';

import { type ColorName, DARK_COLORS, FIXED_COLORS, LIGHT_COLORS } from '@/constants/theme';

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
}

const LIGHT_THEME: Theme = { isDark: false, colors: { ...LIGHT_COLORS, ...FIXED_COLORS } };
const DARK_THEME: Theme = { isDark: true, colors: { ...DARK_COLORS, ...FIXED_COLORS } };

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}
