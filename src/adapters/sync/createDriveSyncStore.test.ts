import * as cloudLibrary from 'react-native-cloud-storage';
import {createDriveSyncStore} from './createDriveSyncStore';

// The library runs unchanged. Its host is fixed, so fetch is scripted.
const fetchMock = jest.spyOn(globalThis, 'fetch');
const driveAuth = {
  requestAccess: jest.fn(),
  getAccessToken: jest.fn(),
  clearAccessToken: jest.fn(),
};
const store = createDriveSyncStore(async () => cloudLibrary, driveAuth);

function queueResponse(body: object, status = 200) {
  fetchMock.mockResolvedValueOnce(new Response(JSON.stringify(body), {status}));
}

beforeEach(() => {
  // The library never clears its request timers.
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  fetchMock
    .mockReset()
    .mockImplementation(async () => new Response('{"files":[]}'));
  driveAuth.getAccessToken.mockReset().mockResolvedValue('valid');
  driveAuth.clearAccessToken.mockReset();
});

afterEach(() => jest.useRealTimers());

test('snapshot files are read by installationId', async () => {
  const file = {id: '1', name: 'snapshot-tablet'};
  queueResponse({files: [file, {id: '2', name: 'unrelated'}]});
  queueResponse({files: [file]});
  queueResponse({version: 1});
  expect(await store.readSnapshots()).toEqual(
    new Map([['tablet', '{"version":1}']]),
  );
});

test('a snapshot is created in the app data directory', async () => {
  await store.writeSnapshot('phone', '{}');
  expect(fetchMock.mock.lastCall?.[1]?.body).toContain(
    '{"name":"snapshot-phone","parents":["appDataFolder"]}',
  );
});

test.each([
  ['read', () => store.readSnapshots()],
  ['write', () => store.writeSnapshot('phone', '{}')],
])(
  'a %s with an expired token is repeated with a new one',
  async (_, runOperation) => {
    driveAuth.getAccessToken.mockResolvedValueOnce('expired');
    queueResponse({error: {code: 401, status: 'UNAUTHENTICATED'}}, 401);
    await runOperation();
    expect(driveAuth.clearAccessToken).toHaveBeenCalledWith('expired');
    expect(fetchMock.mock.lastCall?.[1]?.headers).toMatchObject({
      Authorization: 'Bearer valid',
    });
  },
);

test('a full Drive fails with quotaExceeded', async () => {
  queueResponse({files: []});
  queueResponse(
    {error: {code: 403, errors: [{reason: 'storageQuotaExceeded'}]}},
    403,
  );
  await expect(store.writeSnapshot('phone', '{}')).rejects.toMatchObject({
    failure: 'quotaExceeded',
  });
});

test('a missing account fails with signedOut and sends no request', async () => {
  driveAuth.getAccessToken.mockRejectedValue({code: 'E_SIGNED_OUT'});
  await expect(store.readSnapshots()).rejects.toMatchObject({
    failure: 'signedOut',
  });
  expect(fetchMock).not.toHaveBeenCalled();
});
