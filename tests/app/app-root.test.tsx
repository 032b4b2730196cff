import { act, fireEvent, isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Modal } from 'react-native';

import { LINK_PATHS } from '@/tests/support/link-paths';
import { advanceTime, pressButton, pressByRole, renderApp } from '@/tests/support/render-app';

jest.mock('expo-splash-screen');

afterEach(() => jest.clearAllMocks());

describe('start-up', () => {
  test('the splash screen stays until the storage has been read', async () => {
    const getItem = () => new Promise((resolve) => setTimeout(resolve, 500, null));
    await renderApp({ wrapServices: ({ storage }) => ({ storage: { ...storage, getItem } }) });
    expect(hideSplashScreen).not.toHaveBeenCalled();

    await advanceTime(500);

    expect(hideSplashScreen).toHaveBeenCalled();
  });

  test('"Try again" after a failed read opens the stored data', async () => {
    await renderApp({
      wrapServices({ storage }) {
        jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('Disk error.'));
      },
    });

    await pressButton(/Try again/);

    expect(screen.getByTestId('upcoming-prayer-name')).toHaveTextContent('Maghrib');
  });

  test('a screen that crashes offers a way back to Home', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    const activate = () => {
      throw new Error('Simulated crash.');
    };
    await renderApp({ path: '/voluntary-tawaf', wrapServices: () => ({ keepAwake: { activate } }) });

    await pressButton('Back to Home');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
    consoleError.mockRestore();
  });
});

describe('navigation', () => {
  test('a tab press selects that tab', async () => {
    await renderApp();

    await pressByRole('tab', 'Prayers');

    expect(screen.getByRole('tab', { name: 'Prayers' })).toBeSelected();
  });

  test('Back from a linked screen leads to Home', async () => {
    await renderApp({ path: '/qibla' });

    await pressButton('Back');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });

  test.each(['/umrah/hajj', '/umrah/ihram/counter', '/unknown'])(
    'the invalid link %s opens Home',
    async (path) => {
      await renderApp({ path });

      expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
    },
  );

  test('a link before onboarding opens onboarding', async () => {
    await renderApp({ path: '/tasbih', settings: null });

    expect(screen.getByTestId('onboarding-pick-city')).toBeOnTheScreen();
  });

  test('Back from a City Picker linked before onboarding leads to onboarding', async () => {
    await renderApp({ path: '/cities', settings: { isOnboardingComplete: false } });

    await pressButton('Back');

    expect(screen.getByTestId('onboarding-pick-city')).toBeOnTheScreen();
  });

  test('a sheet does not cover a screen that a link opens', async () => {
    const { services } = await renderApp({ path: '/settings' });
    await pressButton('Clear all data');

    act(() => services.links.openUrl('ashwat://miqat'));
    await advanceTime();

    expect(screen.queryByText('Clear all data?', { includeHiddenElements: true })).toBeNull();
  });

  test("Android's back button closes a sheet", async () => {
    await renderApp({ path: '/settings' });
    await pressButton('Clear all data');

    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

    expect(screen.queryByText('Clear all data?')).toBeNull();
  });

  test('a URL opened while the app runs shows its screen', async () => {
    const { services } = await renderApp();

    act(() => services.links.openUrl('ashwat://prayer-times'));
    await advanceTime();

    expect(screen.getByRole('tab', { name: 'Prayers' })).toBeSelected();
  });
});

describe('timers', () => {
  /** Counts what remains after the one-off timers of a transition, and the microtasks that they queue. */
  async function countPersistentTimers() {
    await advanceTime(2000);
    await advanceTime();
    return jest.getTimerCount();
  }

  test('no timer runs for the tabs under another screen', async () => {
    await renderApp({ path: '/prayer-times' });
    await pressByRole('tab', 'Home');

    await pressButton('Settings');

    expect(await countPersistentTimers()).toBe(0);
  });

  test('no timer runs in the background', async () => {
    const { services } = await renderApp();

    act(() => services.appState.setInForeground(false));

    expect(await countPersistentTimers()).toBe(0);
  });

  test('a tick of the countdown re-renders no other element', async () => {
    await renderApp();
    await advanceTime(1000);
    const listHostElements = () => screen.root.findAll(({ type }) => typeof type === 'string');
    const previousProps = new Set(listHostElements().map(({ props }) => props));

    await advanceTime(1000);

    const changedElements = listHostElements().filter(({ props }) => !previousProps.has(props));
    expect(changedElements.map(({ props }) => props.role)).toEqual(['timer']);
  });
});

describe('accessibility', () => {
  const ARABIC_LETTER = /[\u0621-\u064A]/;

  function isControl({ type, props }) {
    return type === 'TextInput' || (typeof type === 'string' && props.onClick && props.accessible !== false);
  }

  function describeControl(element) {
    const { role, accessibilityLabel, 'aria-label': ariaLabel } = element.props;
    const texts = element.findAll(({ type }) => type === 'Text').flatMap(({ children }) => children);
    return {
      role: element.type === 'TextInput' ? 'textbox' : role,
      label: accessibilityLabel ?? ariaLabel ?? texts.filter((text) => typeof text === 'string').join(' '),
    };
  }

  test.each(LINK_PATHS)('every control on %s has a role and an Arabic label', async (path) => {
    await renderApp({ path, settings: { lang: 'ar' } });

    const controls = screen.root
      .findAll(isControl)
      .filter((element) => !isHiddenFromAccessibility(element))
      .map(describeControl);

    expect(controls.length).toBeGreaterThan(0);
    expect(
      controls.filter(({ role, label }) => !role || !(ARABIC_LETTER.test(label) || label === 'English')),
    ).toEqual([]);
  });
});
