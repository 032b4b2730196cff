import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { AppRoot } from '@/app/app-root';

import { advanceTimers, createTestStore } from './create-test-store';

/** Lets pending promises, and the timers due within `durationMs`, run and render. */
export function advanceTime(durationMs = 0) {
  return act(() => advanceTimers(durationMs));
}

/**
 * Launches the whole app at the link `path`. Takes the options of `createTestStore`.
 * `restart(options)` kills the app and launches it again on the same storage.
 */
export async function renderApp({ path, ...options } = {}) {
  const context = createTestStore({ ...options, launchUrl: path && `ashwat:/${path}` });
  render(<AppRoot services={context.services} store={context.store} />);
  await advanceTime();
  await advanceTime();

  function restart(restartOptions) {
    screen.unmount();
    jest.clearAllTimers();
    const now = new Date(context.services.clock.now()).toISOString();
    return renderApp({ path, ...options, now, storedTexts: context.storedTexts, ...restartOptions });
  }

  return { ...context, restart };
}

export async function pressByRole(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export function pressButton(name) {
  return pressByRole('button', name);
}

/** Faster than a query by role on a long screen. */
export async function pressByLabel(label) {
  fireEvent.press(screen.getByLabelText(label));
  await advanceTime();
}

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export async function changeText(input, text) {
  fireEvent.changeText(input, text);
  await advanceTime();
}

export async function setInForeground({ appState }, isInForeground) {
  act(() => appState.setInForeground(isInForeground));
  await advanceTime();
}
