import { createAdhkarRecords } from '@/tests/support/create-adhkar-records';

import { test } from './fixtures';

test('adhkar from the start', async ({ open, capture, scroll, page, t }) => {
  await open('/adhkar');
  await capture('adhkar-evening');
  await page.getByRole('tab', { name: t('adhkar.tabs.morning') }).click();
  await capture('adhkar-other-tab');
  await scroll();
  await capture('adhkar-unfinished-end');
});

test('adhkar resumed', async ({ open, capture }) => {
  await open('/adhkar', { now: '2027-01-15T03:11:00Z', records: createAdhkarRecords('morning', 1) });
  await capture('adhkar-resumed');
});

test('adhkar outside the windows', async ({ open, capture }) => {
  await open('/adhkar', { now: '2027-01-15T20:00:00Z', records: createAdhkarRecords('evening', 10) });
  await capture('adhkar-outside-window');
});

test('adhkar finished', async ({ open, capture, scroll }) => {
  await open('/adhkar', { records: createAdhkarRecords('evening', Infinity) });
  await scroll();
  await capture('adhkar-finished');
});
