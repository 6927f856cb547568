import {unlink} from '@dr.pogodin/react-native-fs';
import {deleteInterruptedDownloads} from './deleteInterruptedDownloads';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  TemporaryDirectoryPath: '/container/tmp',
  readdir: async () => ['CFNetworkDownload_a1.tmp', 'app.cueshelf-Inbox'],
  unlink: jest.fn(),
}));

test('deletes partial downloads and keeps other temporary files', async () => {
  await deleteInterruptedDownloads();
  expect(jest.mocked(unlink).mock.calls).toEqual([
    ['/container/tmp/CFNetworkDownload_a1.tmp'],
  ]);
});
