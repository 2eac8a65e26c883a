import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from '../components';
import { renderScreen } from '../testing/render-screen';
import { crashGuard } from './crash-guard';

test('a screen that throws says so, and can be tried again', () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  let isBroken = true;
  function Shaky() {
    if (isBroken) throw new Error('Broken');
    return <Text>Mended</Text>;
  }
  renderScreen(crashGuard({ children: <Shaky /> }));
  expect(screen.getByText('Something went wrong. Try again.')).toBeTruthy();

  isBroken = false;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(screen.getByText('Mended')).toBeTruthy();
  logged.mockRestore();
});
