import { MIQAT_CONTENT } from '@/lib/miqat/miqat-content';

import { test } from './fixtures';

test('miqat guide', async ({ open, capture, scroll, page, t, language }) => {
  await open('/miqat');
  await capture('miqat');
  await page.getByRole('radio', { name: t('miqat.flight.destinations.madinah') }).click();
  await capture('miqat-madinah');
  await scroll(0.4);
  await capture('miqat-list');
  for (const { title } of MIQAT_CONTENT.rulings.slice(-2)) {
    await page.getByRole('button', { name: title[language] }).click();
  }
  await scroll();
  await capture('miqat-rulings');
});

test('flight reminder', async ({ open, capture, scroll, page, t }) => {
  await open('/miqat');
  await page.getByLabel(t('miqat.flight.hours'), { exact: true }).fill('1');
  await page.getByLabel(t('miqat.flight.minutes'), { exact: true }).fill('75');
  await page.getByRole('button', { name: t('miqat.flight.start') }).click();
  await capture('miqat-flight-error');
  await page.getByLabel(t('miqat.flight.minutes'), { exact: true }).fill('40');
  await page.getByRole('button', { name: t('miqat.flight.start') }).click();
  await scroll(-1000);
  await capture('miqat-flight-active');
});

test('flight reminder with the permission denied', async ({ open, capture }) => {
  await open('/miqat', {
    alerts: 'denied',
    records: { 'alerts/flight-landing': Date.parse('2027-01-15T18:45Z') },
  });
  await capture('miqat-flight-denied');
});
