import {render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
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

test('renders its children', () => {
  render(
    <PhoneGradient colors={COLORS}>
      <Text>Play</Text>
    </PhoneGradient>,
  );
  expect(screen.getByText('Play')).toBeOnTheScreen();
});
