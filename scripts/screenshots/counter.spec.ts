import { createSession } from '@/tests/support/create-umrah-session';
import type { PreviewOptions } from '@/tests/support/open-preview';
import { DEFAULT_NOW } from '@/tests/support/stored-records';

import { test } from './fixtures';

/** Five minutes a round, the last of them counted four minutes before `now`. */
function seedRounds(tawafRoundCount: number, saiRoundCount = 0, now = DEFAULT_NOW): PreviewOptions {
  const startMs = Date.parse(now) - ((tawafRoundCount + saiRoundCount + 1) * 5 + 4) * 60_000;
  const session = createSession({ startMs, tawafRoundCount, saiRoundCount, doneStages: ['ihram'] });
  return { now, settings: { pilgrim: 'man' }, records: { 'umrah/current': session } };
}

test('Tawaf', async ({ open, capture, page, t }) => {
  await open('/umrah/tawaf/counter', seedRounds(2));
  await capture('counter-tawaf');
  await page.getByRole('button', { name: t('counter.fullScreen.open') }).click();
  await capture('counter-full-screen');
  await page.keyboard.press('Escape');
  await page.getByTestId('round-increment').dblclick();
  await capture('counter-rapid');
  await page.getByRole('button', { name: t('common.reset') }).click();
  await capture('counter-reset');
});

test('Tawaf complete', async ({ open, capture, page, t }) => {
  await open('/umrah/tawaf/counter', seedRounds(7));
  await capture('counter-tawaf-complete');
  await page.getByRole('button', { name: t('counter.completion.nextStage', { stage: '' }) }).click();
  await capture('counter-sai-start');
});

test("Sa'i before a prayer", async ({ open, capture, scroll, page, t }) => {
  await open('/umrah/sai/counter', seedRounds(7, 3, '2027-01-15T14:48:00Z'));
  await capture('counter-sai-prayer');
  await scroll();
  await capture('counter-sai-end');
  await page.getByRole('button', { name: t('counter.fullScreen.open') }).click();
  await capture('counter-full-screen-prayer');
});

test("Sa'i complete", async ({ open, capture }) => {
  await open('/umrah/sai/counter', { ...seedRounds(7, 7), settings: { pilgrim: 'both' } });
  await capture('counter-sai-complete');
});

test('voluntary Tawaf with failing storage', async ({ open, capture, page }) => {
  await open('/voluntary-tawaf', { storage: 'write-error' });
  await page.getByTestId('round-increment').click();
  await capture('counter-voluntary-unsaved');
});

test('an interrupted voluntary Tawaf', async ({ open, capture, scroll }) => {
  const records = { 'umrah/voluntary-tawaf': createSession({ tawafRoundCount: 3 }).roundLogs.tawaf };
  await open('/home', { records, now: '2027-01-15T06:00:00Z' });
  await scroll(0.3);
  await capture('home-voluntary-tawaf');
  await open('/voluntary-tawaf', { records, now: '2027-01-20T06:00:00Z' });
  await capture('counter-voluntary-stale');
});
