import {existsSync, writeFileSync} from 'node:fs';
import {downloadFile, stopDownload} from '@dr.pogodin/react-native-fs';
import {waitFor} from '@testing-library/react-native';
import {ensurePrivateDirectory} from './privateDirectory';
import {runDownloadJob} from './runDownloadJob';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest
    .requireActual('../../../test/fakes/fakeReactNativeFs')
    .createFakeReactNativeFs(),
);

const JOB_ID = 7;

async function startJob(controller = new AbortController()) {
  const native = {resolve: jest.fn(), reject: jest.fn()};
  jest.mocked(downloadFile).mockReturnValue({
    jobId: JOB_ID,
    promise: new Promise((resolve, reject) => {
      Object.assign(native, {resolve, reject});
    }),
  });
  const path = `${await ensurePrivateDirectory('playlists')}/list.m3u`;
  const onProgress = jest.fn();
  const response = runDownloadJob({
    url: 'http://nas.test/list.m3u',
    headers: {},
    path,
    signal: controller.signal,
    onProgress,
  });
  const options = jest.mocked(downloadFile).mock.lastCall?.[0];
  return {controller, native, onProgress, options, path, response};
}

beforeEach(() => {
  jest.clearAllMocks();
});

test.each([
  [{'Content-Length': '120'}, 120],
  [{'content-length': '120'}, 120],
  [{'Content-Length': '120', 'Content-Encoding': 'gzip'}, null],
  [{}, null],
])('headers %j give expectedBytes %s', async (headers, expectedBytes) => {
  const {native, response} = await startJob();
  native.resolve({statusCode: 200, headers});
  expect(await response).toEqual({statusCode: 200, expectedBytes});
});

test('reports progress with the size from the response headers', async () => {
  const {options, onProgress} = await startJob();
  const event = {jobId: JOB_ID, contentLength: 120};
  options?.begin?.({
    ...event,
    statusCode: 200,
    headers: {'Content-Length': '120'},
  });
  options?.progress?.({...event, bytesWritten: 40});
  expect(onProgress.mock.calls).toEqual([
    [0, 120],
    [40, 120],
  ]);
});

test('keeps the playlist out of the HTTP cache', async () => {
  const {options} = await startJob();
  expect(options?.cacheable).toBe(false);
});

test('rejects on a network error', async () => {
  const {native, response} = await startJob();
  native.reject(new Error('Connection refused'));
  await expect(response).rejects.toThrow('Connection refused');
});

test('rejects when a lost connection is reported only as resumable', async () => {
  const {options, response} = await startJob();
  options?.resumable?.({jobId: JOB_ID});
  await expect(response).rejects.toThrow('connection was lost');
});

test('an abort stops the job and rejects without waiting for it', async () => {
  const {controller, response} = await startJob();
  controller.abort();
  await expect(response).rejects.toThrow('aborted');
  expect(stopDownload).toHaveBeenCalledWith(JOB_ID);
});

test('sends no request when the signal is already aborted', async () => {
  const controller = new AbortController();
  controller.abort();
  const {response} = await startJob(controller);
  await expect(response).rejects.toThrow('aborted');
  expect(downloadFile).not.toHaveBeenCalled();
});

test('deletes a file that the job creates after an abort', async () => {
  const {controller, native, path, response} = await startJob();
  controller.abort();
  await expect(response).rejects.toThrow();
  writeFileSync(path, '#EXTM3U');
  native.reject(new Error('Download has been aborted'));
  await waitFor(() => expect(existsSync(path)).toBe(false));
});
