import {Dimensions} from 'react-native';
import OrientationDirector from 'react-native-orientation-director';
import {phoneOrientation} from './phoneOrientation';

jest.mock('react-native-orientation-director', () => ({
  __esModule: true,
  default: {lockTo: jest.fn(), unlock: jest.fn()},
  Orientation: {portrait: 'portrait', landscape: 'landscape'},
}));

const SCREENS = {
  phone: {width: 390, height: 844},
  'rotated phone': {width: 844, height: 390},
  tablet: {width: 744, height: 1133},
};

function setScreen(name: keyof typeof SCREENS) {
  jest
    .spyOn(Dimensions, 'get')
    .mockReturnValue({...SCREENS[name], scale: 2, fontScale: 1});
}

beforeEach(() => {
  jest.clearAllMocks();
});

test.each([
  ['browse', 'phone', 'portrait'],
  ['browse', 'rotated phone', 'portrait'],
  ['portrait', 'tablet', 'portrait'],
  ['landscape', 'phone', 'landscape'],
] as const)('mode %s locks a %s to %s', (mode, screen, expected) => {
  setScreen(screen);
  phoneOrientation.setMode(mode);
  expect(OrientationDirector.lockTo).toHaveBeenCalledWith(expected);
});

test.each([
  ['browse', 'tablet'],
  ['unlocked', 'phone'],
] as const)('mode %s unlocks a %s', (mode, screen) => {
  setScreen(screen);
  phoneOrientation.setMode(mode);
  expect(OrientationDirector.unlock).toHaveBeenCalled();
  expect(OrientationDirector.lockTo).not.toHaveBeenCalled();
});
