import type {ReactElement, ReactNode} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDependencies} from '../../hooks/appContexts';
import {gradients, spacing} from '../../themes/theme';

interface Props {
  edge: 'top' | 'bottom';
  children: ReactNode;
}

/** Darkens one edge of the video, and keeps its children in the safe area. */
export function Scrim({edge, children}: Props): ReactElement {
  const {Gradient} = useDependencies();
  const {top, right, bottom, left} = useSafeAreaInsets();
  const isTop = edge === 'top';
  return (
    <Gradient
      colors={isTop ? gradients.topScrim : gradients.bottomScrim}
      style={{
        paddingTop: isTop ? top + spacing.md : 0,
        paddingRight: right + spacing.lg,
        paddingBottom: isTop ? spacing.xs : bottom + spacing.md,
        paddingLeft: left + spacing.lg,
      }}>
      {children}
    </Gradient>
  );
}
