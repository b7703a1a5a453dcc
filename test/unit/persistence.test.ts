import { createAppStore } from '../../services/store/createAppStore';
import { launchApp } from '../../services/store/lifecycleThunks';
import { retryStorage } from '../../services/store/persistence/loadThunks';
import { readUserData } from '../../services/store/persistence/userDataStorage';
import { commitUserData } from '../../services/store/persistence/writeThunks';
import { changeSettings } from '../../services/store/userData/settingsThunks';
import { upsertCase } from '../../services/store/userData/userDataSlice';
import { createFakeAdapters } from '../fakes/fakeAdapters';
import { createStoredText } from '../fakes/fakeStorage';
import { createCase, createItems, createUserData } from '../support/builders';

jest.useFakeTimers();

it('stores every one of several overlapping changes', async () => {
  const adapters = createFakeAdapters();
  const { dispatch } = createAppStore(adapters);
  await dispatch(launchApp());

  dispatch(commitUserData(upsertCase(createCase({ code: 'A' }))));
  dispatch(changeSettings({ theme: 'dark' }));
  await dispatch(commitUserData(upsertCase(createCase({ code: 'B' }))));

  expect((await readUserData(adapters.storage)).data).toMatchObject({
    settings: { theme: 'dark' },
    cases: [{ code: 'A' }, { code: 'B' }],
  });
});

it('ignores a slow read that completes after a retry and a save', async () => {
  const adapters = createFakeAdapters();
  const { dispatch, getState } = createAppStore(adapters);
  adapters.storage.readDelayMilliseconds = 60_000;
  dispatch(launchApp());
  await jest.advanceTimersByTimeAsync(5000);

  adapters.storage.readDelayMilliseconds = 0;
  await dispatch(retryStorage());
  await dispatch(commitUserData(upsertCase(createCase())));
  await jest.advanceTimersByTimeAsync(60_000);

  expect(getState().userData.cases).toHaveLength(1);
});

it('refuses a case over the limit without writing', async () => {
  const adapters = createFakeAdapters({
    storedText: await createStoredText(createUserData({ cases: createItems(2500, createCase) })),
  });
  const { dispatch } = createAppStore(adapters);
  await dispatch(launchApp());

  const result = await dispatch(commitUserData(upsertCase(createCase())));

  expect(result.error).toBe('Agemark holds at most 2,500 cases. Delete 1 case first.');
  expect(adapters.storage.writeCount).toBe(0);
});
