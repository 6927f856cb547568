import {Platform} from 'react-native';
import type {PhonePlatform} from '../../types/playback';

export const PHONE_PLATFORM: PhonePlatform =
  Platform.OS === 'android' ? 'android' : 'ios';
