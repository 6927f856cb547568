import type {PlaybackDependencies} from '../../types/playback';
import {createPhoneCast} from './createPhoneCast';
import {PHONE_PLATFORM} from './phonePlatform';
import {PhoneAirPlayButton, PhoneCastButton} from './receiverButtons';
import {SystemPlayer} from './SystemPlayer';
import {VlcPlayer} from './VlcPlayer';

export function createPhonePlayback(): PlaybackDependencies {
  return {
    platform: PHONE_PLATFORM,
    SystemPlayer,
    VlcPlayer,
    cast: createPhoneCast(),
    CastButton: PhoneCastButton,
    AirPlayButton: PHONE_PLATFORM === 'ios' ? PhoneAirPlayButton : null,
  };
}
