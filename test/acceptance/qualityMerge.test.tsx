import {screen} from '@testing-library/react-native';
import {buildPlaylist} from '../support/buildPlaylist';
import {renderAppWithPlaylist} from '../support/renderApp';
import {pressButton} from '../support/userActions';

test('Quality merge', async () => {
  await renderAppWithPlaylist(
    buildPlaylist({channels: ['News SD', 'News FHD', 'News HD']}),
  );

  await pressButton('General, 1 channel');
  expect(await screen.findAllByRole('button', {name: /^News/})).toHaveLength(1);
  await pressButton(/^News/);

  await screen.findByText('Choose a quality');
  const options = screen.getAllByLabelText(/^(FHD|HD|SD),/);
  expect(
    options.map(option => option.props.accessibilityLabel.split(',')[0]),
  ).toEqual(['FHD', 'HD', 'SD']);
});
