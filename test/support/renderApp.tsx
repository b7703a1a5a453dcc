import { act, renderRouter } from 'expo-router/testing-library';

import { createUserData } from './builders';
import { AppProviders } from '../../components/shell/AppProviders';
import { createAppStore } from '../../services/store/createAppStore';
import { readUserData } from '../../services/store/persistence/userDataStorage';
import { createFakeAdapters } from '../fakes/fakeAdapters';
import { createStoredText } from '../fakes/fakeStorage';

export function advanceTime(milliseconds) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Renders the real routes over `adapters`. Calling it again with the same adapters is a relaunch. */
export async function launchApp(adapters, initialUrl = '/') {
  const store = createAppStore(adapters);
  renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => (
      <AppProviders adapters={adapters} store={store}>
        {children}
      </AppProviders>
    ),
  });
  await advanceTime(0);
  return adapters;
}

/** Launches with fake adapters and returns them. `storedData` is passed to `createUserData`. */
export async function renderApp({ initialUrl, dateOrder, ...storedData } = {}) {
  const storedText = await createStoredText(createUserData(storedData));
  return launchApp(createFakeAdapters({ storedText, dateOrder }), initialUrl);
}

export async function readStoredData({ storage }) {
  return (await readUserData(storage)).data;
}

/** Makes writes reject, and silences the error that redux-persist logs for each one. */
export function rejectStorageWrites({ storage }) {
  storage.failsWrites = true;
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
}
