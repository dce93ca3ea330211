import { act, render, screen } from '@testing-library/react-native';
import { AppState, TextInput } from 'react-native';
import { App } from '../App';
import { standInServices } from './standInServices';
import { settle } from './user';

function TypedDatePicker({ value, onPick }) {
  return (
    <TextInput aria-label="Date picker" value={value} onChangeText={onPick} />
  );
}

/** Starts the whole app. The options are those of `standInServices`. */
export async function renderApp(options) {
  const standIns = await standInServices(options);
  const appStateListeners = new Set();
  AppState.addEventListener.mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });

  async function launch() {
    AppState.currentState = 'active';
    render(
      <App services={{ ...standIns.services, DatePicker: TypedDatePicker }} />,
    );
    await settle();
  }

  async function moveTo(appState) {
    AppState.currentState = appState;
    act(() => appStateListeners.forEach(listener => listener(appState)));
    await settle();
  }

  await launch();
  return {
    ...standIns,
    async restart() {
      screen.unmount();
      await launch();
    },
    leave: () => moveTo('background'),
    async comeBack(time = standIns.clock.time) {
      standIns.clock.time = time;
      await moveTo('active');
    },
    async setOnline(online) {
      standIns.phone.setOnline(online);
      await settle();
    },
  };
}
