import type {ReactElement, ReactNode} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {useDependencies} from '../../hooks/appContexts';
import {
  colors,
  radii,
  spacing,
  type TileColor,
  tiles,
} from '../../themes/theme';

interface Props {
  color: TileColor;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function GradientCard({color, style, children}: Props): ReactElement {
  const {Gradient} = useDependencies();
  return (
    <Gradient
      colors={tiles[color].gradient}
      direction="diagonal"
      style={styles.shape}>
      <View style={[styles.shape, styles.content, style]}>{children}</View>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  shape: {flexGrow: 1, borderRadius: radii.xl},
  content: {
    padding: spacing.lg,
    borderWidth: 1.5,
    borderColor: colors.line.border,
  },
});
