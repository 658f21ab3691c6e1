import type { ComponentType, ReactElement } from 'react';
import { Provider } from 'react-redux';
import { getStoredState } from 'redux-persist';
import { disk } from '@/services/disk';
import { type AppStore, createAppStore } from '@/store';
import { browsingCopied, browsingSlice, type BrowsingState } from '@/store/slices/browsing';
import { followDevice } from '@/store/start-up';
import { BrowserHeadUnit } from './browser-head-unit';

/** The phone app may be open in another tab, so this store is a guest's, and only reads what that one stores. */
function startCarStore(): AppStore {
  const store = createAppStore();
  const copyFromPhone = async (): Promise<void> => {
    const stored = (await getStoredState({ key: browsingSlice.name, storage: disk })) as
      BrowsingState | undefined;
    if (stored) store.dispatch(browsingCopied(stored));
  };
  window.addEventListener('storage', () => void copyFromPhone());
  void copyFromPhone();
  followDevice(store);
  return store;
}

export function startCarDisplay(): ComponentType | undefined {
  if (!/^\/app\/car\/?$/.test(window.location.pathname)) return undefined;
  const store = startCarStore();
  return function CarRoot(): ReactElement {
    return (
      <Provider store={store}>
        <BrowserHeadUnit />
      </Provider>
    );
  };
}
