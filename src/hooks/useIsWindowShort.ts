import {useWindowDimensions} from 'react-native';

const SHORT_WINDOW_HEIGHT_DP = 700;

/** When true, layouts reduce artwork so that their main action stays visible. */
export function useIsWindowShort(): boolean {
  return useWindowDimensions().height < SHORT_WINDOW_HEIGHT_DP;
}
