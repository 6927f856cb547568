import {act, render, screen} from '@testing-library/react-native';
import {getAnimatedStyle} from 'react-native-reanimated';
import {createTestDependencies} from '../../../test/support/createTestDependencies';
import {DependenciesContext} from '../../hooks/appContexts';
import {Skeleton} from './Skeleton';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function getOpacityAfterDelay({isMotionReduced}: {isMotionReduced: boolean}) {
  const dependencies = createTestDependencies();
  dependencies.accessibility.reducedMotion.setEnabled(isMotionReduced);
  render(
    <DependenciesContext value={dependencies}>
      <Skeleton style={null} />
    </DependenciesContext>,
  );
  act(() => jest.advanceTimersByTime(500));
  return getAnimatedStyle(screen.root).opacity;
}

test('a skeleton pulses', () => {
  expect(getOpacityAfterDelay({isMotionReduced: false})).toBeLessThan(1);
});

test('a skeleton keeps its opacity under reduced motion', () => {
  expect(getOpacityAfterDelay({isMotionReduced: true})).toBe(1);
});
