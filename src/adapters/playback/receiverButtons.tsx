import CueshelfRoutePicker from 'cueshelf-airplay';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {CastButton} from 'react-native-google-cast';
import {colors} from '../../themes/theme';
import type {
  AirPlayButtonProps,
  ReceiverButtonProps,
} from '../../types/playback';

/** On iOS, discovery starts only after the first tap on this native button. */
export function PhoneCastButton({label}: ReceiverButtonProps): ReactElement {
  return (
    <CastButton
      accessible
      accessibilityRole="button"
      accessibilityLabel={label}
      tintColor={colors.text.primary}
      style={StyleSheet.absoluteFill}
    />
  );
}

export function PhoneAirPlayButton({
  label,
  onDevicesChange,
}: AirPlayButtonProps): ReactElement {
  return (
    <CueshelfRoutePicker
      accessible
      accessibilityRole="button"
      accessibilityLabel={label}
      iconColor={colors.text.primary}
      activeIconColor={colors.text.accent}
      onRoutesChange={event => onDevicesChange(event.nativeEvent.hasRoutes)}
      style={StyleSheet.absoluteFill}
    />
  );
}
