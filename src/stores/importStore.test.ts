import {createImportStore} from './importStore';

test('publishes the progress of a task once per percent', async () => {
  const store = createImportStore();
  const publishedFractions = [];

  await store.getState().runTask('task', async ({onProgress}) => {
    for (const fraction of [0.101, 0.105, 0.111, 0.995, 1]) {
      onProgress({phase: 'parse', fraction});
      publishedFractions.push(
        store.getState().tasks.get('task').progress.fraction,
      );
    }
  });

  expect(publishedFractions).toEqual([0.101, 0.101, 0.111, 0.995, 1]);
});
