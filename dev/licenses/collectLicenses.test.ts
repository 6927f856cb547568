import committedLicenses from '../../src/screens/settings/licenses.json';
import {collectLicenses} from './collectLicenses';

const licenses = collectLicenses();
const names = licenses.map(({name}) => name);

test('licenses.json is current (update it with `npm run licenses`)', () => {
  expect(committedLicenses).toEqual(licenses);
});

test.each(['react-native', 'libVLC', 'VLCKit', 'SQLite'])('lists %s', name => {
  expect(names).toContain(name);
});

test.each(['fastify', 'cueshelf-billing'])('omits %s', name => {
  expect(names).not.toContain(name);
});
