import {AccessibilityInfo} from 'react-native';
import {createAccessibilitySettings} from './createAccessibilitySettings';

test('reads the setting at launch', async () => {
  jest
    .mocked(AccessibilityInfo.isReduceMotionEnabled)
    .mockResolvedValueOnce(true);

  const {reducedMotion} = createAccessibilitySettings();
  await new Promise(resolve => reducedMotion.onChange(resolve));

  expect(reducedMotion.isEnabled()).toBe(true);
});

test('follows a change of the setting', () => {
  const {screenReader} = createAccessibilitySettings();
  const [, emitChange] = jest
    .mocked(AccessibilityInfo.addEventListener)
    .mock.calls.findLast(([eventName]) => eventName === 'screenReaderChanged');

  emitChange(true);

  expect(screenReader.isEnabled()).toBe(true);
});
