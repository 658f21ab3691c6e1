import { type AppStore, createAppStore } from '.';
import { followDevice, restore } from './start-up';

interface Running {
  store: AppStore;
  restored: Promise<void>;
}

let running: Running | undefined;

/** The process's one store, which the phone's screens and the car's share. The first call starts it. */
export function appStore(): Running {
  if (!running) {
    const store = createAppStore();
    running = { store, restored: restore(store).then(() => void followDevice(store)) };
  }
  return running;
}
