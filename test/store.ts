import { startUp } from '../src/context/startupSlice';
import { createAppStore } from '../src/context/store';
import { standInServices } from './standInServices';

const idle = () => new Promise(resolve => setImmediate(resolve));

/** Starts the app without its screens. `run` dispatches, then waits for all that follows. */
export async function startStore(options = { data: {} }) {
  const standIns = await standInServices(options);
  const store = createAppStore(standIns.services);

  async function run(thunk) {
    const result = await store.dispatch(thunk);
    await idle();
    return result;
  }

  await run(startUp());
  return { ...standIns, run, state: store.getState };
}
