import type {ReactElement} from 'react';
import {Bar} from 'react-native-progress';
import {colors} from '../../themes/theme';

/** Decorative: the enclosing control's label states the progress. */
export function ProgressBar({fraction}: {fraction: number}): ReactElement {
  return (
    <Bar
      progress={fraction}
      animated={false}
      width={null}
      height={4}
      borderWidth={0}
      color={colors.accent.primary}
      unfilledColor={colors.line.border}
    />
  );
}
