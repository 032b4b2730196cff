import { createUmrahSession } from '@/lib/umrah/umrah-session';

import { test } from './fixtures';

test('settings', async ({ open, capture, scroll }) => {
  await open('/settings', { alerts: 'granted', settings: { pilgrim: 'man' } });
  await capture('settings');
  await scroll(0.9);
  await capture('settings-middle');
  await scroll();
  await capture('settings-end');
});

test('clear all data', async ({ open, capture, scroll, page, t }) => {
  await open('/settings', {
    storage: 'write-error',
    records: { 'umrah/current': createUmrahSession('session', 0) },
  });
  await page.getByRole('button', { name: t('settings.clear.row') }).click();
  await capture('settings-clear');
  await page.getByRole('button', { name: t('settings.clear.confirm') }).click();
  await scroll();
  await capture('settings-clear-failed');
});

test('about', async ({ open, capture, scroll }) => {
  await open('/settings/about');
  await capture('about');
  await scroll();
  await capture('about-end');
});
