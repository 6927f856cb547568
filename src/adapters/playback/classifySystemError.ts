import type {OnVideoErrorData} from 'react-native-video';
import type {PlaybackFailure} from '../../types/playback';

/** An Android code is "2" followed by Media3's PlaybackException code. */
const ANDROID_BEHIND_LIVE_WINDOW = 21002;
const ANDROID_BAD_HTTP_STATUS = 22004;

/** Negative codes belong to AVFoundationErrorDomain and NSURLErrorDomain. */
const FAILURE_CODES: [failure: PlaybackFailure, codes: number[]][] = [
  // Container or manifest; -11850 is a server without byte ranges.
  ['unsupported', [23001, 23002, 23003, 23004, -11828, -11829, -11850]],
  // Decoder or audio output.
  [
    'unsupported',
    [24001, 24002, 24003, 24004, 24005, 25001, 25002, -11821, -11833],
  ],
  ['network', [22000, 22001, 22002, -1001, -1003, -1004, -1005, -1008, -1009]],
  ['accessDenied', [-1013, -1102]],
  ['notFound', [-1100]],
];

function classifyHttpStatus(statusCode: number): PlaybackFailure {
  if (statusCode === 401 || statusCode === 403) {
    return 'accessDenied';
  }
  return statusCode === 404 || statusCode === 410 ? 'notFound' : 'serverError';
}

/**
 * Returns null for an error from which the library recovers by itself. On iOS,
 * `error` is a string when AVPlayer cannot parse the URL.
 */
export function classifySystemError(
  error: OnVideoErrorData['error'] | string,
): PlaybackFailure | null {
  if (typeof error === 'string') {
    return 'unsupported';
  }
  const code = Number(error.errorCode ?? error.code);
  if (code === ANDROID_BEHIND_LIVE_WINDOW) {
    return null;
  }
  if (code === ANDROID_BAD_HTTP_STATUS) {
    const match = /Response code: (\d+)/.exec(error.errorStackTrace ?? '');
    return classifyHttpStatus(Number(match?.[1]));
  }
  return (
    FAILURE_CODES.find(([, codes]) => codes.includes(code))?.[0] ?? 'unknown'
  );
}
