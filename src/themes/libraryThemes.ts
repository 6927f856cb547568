import {DarkTheme, type Theme} from '@react-navigation/native';
import {MD3DarkTheme, type MD3Theme} from 'react-native-paper';
import {colors} from './theme';

export const paperTheme: MD3Theme = {
  ...MD3DarkTheme,
  colors: {
    ...MD3DarkTheme.colors,
    primary: colors.accent.primary,
    outlineVariant: colors.line.divider,
  },
};

export const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {...DarkTheme.colors, background: colors.background.primary},
};
