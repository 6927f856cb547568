import type {ReactElement, ReactNode} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {useDependencies} from '../../hooks/appContexts';
import {colors, gradients} from '../../themes/theme';

const FADE_HEIGHT_DP = 96;

interface Props {
  edge: 'top' | 'bottom';
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Darkens one edge of an image. The fade lies outside, so text keeps its contrast. */
export function Scrim({edge, style, children}: Props): ReactElement {
  const {Gradient} = useDependencies();
  return (
    <View style={[styles.scrim, style]}>
      <Gradient
        colors={gradients[`${edge}Scrim`]}
        style={[styles.fade, styles[edge]]}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: {backgroundColor: colors.surface.overlay},
  fade: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: FADE_HEIGHT_DP,
    pointerEvents: 'none',
  },
  top: {bottom: -FADE_HEIGHT_DP},
  bottom: {top: -FADE_HEIGHT_DP},
});
