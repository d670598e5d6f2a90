import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import { competitionGradients } from '../../../src/config/theme';
import { Gradient } from '../../../src/platform/native/Gradient';

test('draws the colors from the top-left to the bottom-right corner', () => {
  render(<Gradient colors={competitionGradients.amc8} />);

  expect(screen.UNSAFE_getByType(LinearGradient).props).toMatchObject({
    colors: competitionGradients.amc8,
    start: { x: 0, y: 0 },
    end: { x: 1, y: 1 },
  });
});

test('renders its children', () => {
  render(
    <Gradient colors={competitionGradients.amc8}>
      <Text>AMC 8</Text>
    </Gradient>,
  );

  expect(screen.getByText('AMC 8')).toBeOnTheScreen();
});
