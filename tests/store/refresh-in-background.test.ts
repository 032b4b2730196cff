import { refreshInBackground } from '@/store/refresh-in-background';
import { createTestStore } from '@/tests/support/create-test-store';

test('a background refresh schedules the alerts without opening the app', async () => {
  const { store, services } = createTestStore({ alerts: 'granted' });

  await refreshInBackground(store);

  expect(services.alertScheduler.scheduledAlerts[0].fireAt).toEqual(new Date('2027-01-15T18:00+03:00'));
});

test('a background refresh publishes the widget cache', async () => {
  const { store, services } = createTestStore();

  await refreshInBackground(store);

  expect(services.widgetPublisher.publishedPrayerDays.length).toBeGreaterThanOrEqual(30);
});

test('a background refresh does not read the position', async () => {
  const { store, services } = createTestStore({ settings: { locationMode: 'gps' } });

  await refreshInBackground(store);

  expect(services.location.positionRequestCount).toBe(0);
});

test('a background refresh cancels no alert when the storage cannot be read', async () => {
  const { store, services } = createTestStore({ alerts: 'granted' });
  const cancelAll = jest.spyOn(services.alertScheduler, 'cancelAll');
  jest.spyOn(services.storage, 'getItem').mockRejectedValue(new Error('Disk error.'));

  await expect(refreshInBackground(store)).rejects.toThrow('Disk error.');

  expect(cancelAll).not.toHaveBeenCalled();
});
