import { screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';

import { DEFAULT_SETTINGS, selectSettings } from '@/store/settings/settings-slice';
import { createTasbihRecords } from '@/tests/support/create-tasbih-records';
import { advanceTime, pressButton, pressByRole, renderApp } from '@/tests/support/render-app';
import { readStoredValue } from '@/tests/support/stored-records';

async function renderSettingsWithHistory(options) {
  const records = createTasbihRecords(null, [{ count: 33 }, { count: 100 }]);
  return renderApp({ path: '/settings', records, settings: { fontScale: 3, haptics: false }, ...options });
}

async function confirmClearAllData() {
  await pressButton('Clear all data');
  await pressButton('Delete everything');
}

describe('acceptance check 12: Clear all data', () => {
  test('empties the tasbih history', async () => {
    const { storedTexts } = await renderSettingsWithHistory();

    await confirmClearAllData();

    expect([...storedTexts.keys()]).toEqual([]);
  });

  test('resets the settings', async () => {
    const { store } = await renderSettingsWithHistory();

    await confirmClearAllData();

    expect(selectSettings(store.getState())).toEqual(DEFAULT_SETTINGS);
  });

  test('returns to onboarding', async () => {
    await renderSettingsWithHistory();

    await confirmClearAllData();

    expect(screen.getByTestId('onboarding-pick-city')).toBeOnTheScreen();
  });

  test('deletes nothing when it is cancelled', async () => {
    const { storedTexts } = await renderSettingsWithHistory();

    await pressButton('Clear all data');
    await pressButton('Cancel');

    expect(storedTexts.size).toBe(3);
  });

  test('reports a storage failure', async () => {
    const { services } = await renderSettingsWithHistory();
    jest.spyOn(services.storage, 'multiRemove').mockRejectedValue(new Error('Disk error.'));

    await confirmClearAllData();

    expect(screen.getByText('The data could not be cleared. Try again.')).toBeOnTheScreen();
  });
});

describe('settings', () => {
  test.each([
    ['radio', 'Largest', { fontScale: 3 }],
    ['radio', 'Dark', { theme: 'dark' }],
    ['radio', 'العربية', { lang: 'ar' }],
    ['switch', /^Haptics/, { haptics: false }],
  ])('the %s "%s" stores %j', async (role, name, expectedSettings) => {
    const { storedTexts } = await renderApp({ path: '/settings' });

    await pressByRole(role, name);

    expect(readStoredValue(storedTexts, 'settings')).toMatchObject(expectedSettings);
  });

  test.each([
    [1, 19.5],
    [1.2, 23.4],
    [3, 30],
  ])(
    'at a system text scale of %f, the largest font size sets 15 pt text in %f pt',
    async (fontScale, fontSize) => {
      Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });

      await renderApp({ path: '/settings', settings: { fontScale: 3 } });

      expect(StyleSheet.flatten(screen.getByText('Font size').props.style).fontSize).toBeCloseTo(fontSize);
    },
  );

  test('About states that no data is collected', async () => {
    await renderApp({ path: '/settings/about' });

    expect(screen.getByText(/collects no data and shares none/)).toBeOnTheScreen();
  });

  test('a failed write shows the unsaved notice until its retry succeeds', async () => {
    const { services } = await renderApp({ path: '/settings' });
    jest.spyOn(services.storage, 'setItem').mockRejectedValueOnce(new Error('Disk full.'));

    await pressByRole('radio', 'Dark');
    expect(screen.getByText(/is not saved yet/)).toBeOnTheScreen();
    await advanceTime(1000);

    expect(screen.queryByText(/is not saved yet/)).toBeNull();
  });
});
