import {render, screen} from '@testing-library/react-native';
import {StyleSheet, Text} from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import {PhoneGradient} from './PhoneGradient';

const COLORS = ['black', 'white'];

test.each([
  [undefined, {x: 0.5, y: 0}, {x: 0.5, y: 1}],
  ['diagonal', {x: 0, y: 1}, {x: 1, y: 0}],
] as const)('direction %s runs from %j to %j', (direction, start, end) => {
  render(<PhoneGradient colors={COLORS} direction={direction} />);
  expect(screen.UNSAFE_getByType(LinearGradient).props).toMatchObject({
    colors: COLORS,
    start,
    end,
  });
});

test('renders its children outside the native gradient view', () => {
  render(
    <PhoneGradient colors={COLORS}>
      <Text>Play</Text>
    </PhoneGradient>,
  );
  expect(screen.getByText('Play')).toBeOnTheScreen();
  expect(
    screen.UNSAFE_getByType(LinearGradient).props.children,
  ).toBeUndefined();
});

test('applies padding to the container, not to the native gradient view', () => {
  render(<PhoneGradient colors={COLORS} style={{padding: 16}} />);
  expect(screen.root).toHaveStyle({padding: 16});
  expect(screen.UNSAFE_getByType(LinearGradient).props.style).toEqual(
    StyleSheet.absoluteFill,
  );
});
