import {FakeKeyValueStorage} from '../../test/fakes/FakeKeyValueStorage';
import {createTestStores} from '../../test/support/createTestStores';

test.each(['', '{"enrichEnabled":fal', '{"enrichEnabled":false}'])(
  'Enrich is off when the stored preferences are %j',
  async json => {
    const storage = new FakeKeyValueStorage();
    storage.values.set('v1/settings/preferences', json);

    const {stores} = await createTestStores({storage});

    expect(stores.preferences.getState().value.enrichEnabled).toBe(false);
  },
);
