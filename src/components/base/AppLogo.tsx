import type {ReactElement} from 'react';
import Svg, {Path, Rect} from 'react-native-svg';
import {useDependencies} from '../../hooks/appContexts';
import {colors, gradients} from '../../themes/theme';

const PLAY_TRIANGLE_PATH =
  'M44.5 26.5a3.5 3.5 0 0 1 5.35-2.97l26.5 16.5a3.5 3.5 0 0 1 0 5.94l-26.5 16.5a3.5 3.5 0 0 1-5.35-2.97z';

/** The same geometry as assets/icon.svg. */
export function AppLogo({size}: {size: number}): ReactElement {
  const {Gradient} = useDependencies();
  const fill = colors.text.primary;
  return (
    <Gradient
      colors={gradients.logo}
      style={{width: size, height: size, borderRadius: size / 4}}>
      <Svg width={size} height={size} viewBox="0 0 96 96" aria-hidden>
        <Rect
          transform="translate(20 30)"
          width={8}
          height={33}
          rx={3}
          fill={fill}
          opacity={0.6}
        />
        <Rect
          transform="translate(32 23)"
          width={8}
          height={40}
          rx={3}
          fill={fill}
          opacity={0.82}
        />
        <Path d={PLAY_TRIANGLE_PATH} fill={fill} />
        <Rect
          transform="translate(18 68)"
          width={60}
          height={7}
          rx={3.5}
          fill={colors.accent.shelf}
        />
      </Svg>
    </Gradient>
  );
}
