import {screen} from '@testing-library/react-native';
import {createTestDependencies} from '../support/createTestDependencies';
import {renderApp} from '../support/renderApp';
import {pressButton, submitPlaylistUrl} from '../support/userActions';

describe('an address with two possible hosts', () => {
  const AMBIGUOUS_URL = 'http://ann:p@ss/1 2@nas.test/list.m3u';

  test('is refused with the way to escape its password', async () => {
    await renderApp();

    await submitPlaylistUrl(AMBIGUOUS_URL);

    expect(screen.getByRole('alert')).toHaveTextContent(/write \/ as %2F/);
  });

  test('is pasted whole', async () => {
    const dependencies = createTestDependencies();
    dependencies.clipboard.text = AMBIGUOUS_URL;
    await renderApp(dependencies);

    await pressButton('Paste link');

    expect(await screen.findByLabelText('Playlist URL')).toHaveDisplayValue(
      AMBIGUOUS_URL,
    );
  });
});
