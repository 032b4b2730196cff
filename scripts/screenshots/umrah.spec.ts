import { MS_PER_DAY } from '@/lib/time/units';
import { abandonSession } from '@/lib/umrah/umrah-session';
import { createCompletedSession, createSession } from '@/tests/support/create-umrah-session';
import type { PreviewOptions } from '@/tests/support/open-preview';

import { test } from './fixtures';

function seedSession(session: unknown): PreviewOptions {
  return { settings: { pilgrim: 'man' }, records: { 'umrah/current': session } };
}

test('guide without a session', async ({ open, capture, page }) => {
  await open('/umrah');
  await capture('umrah-guide-idle');
  await page.getByTestId('start-umrah').click();
  await capture('umrah-pilgrim-question');
  await page.getByTestId('pilgrim-woman').click();
  await capture('umrah-ihram');
});

test('guide with an active session', async ({ open, capture, scroll, page, t }) => {
  await open('/umrah', seedSession(createSession({ tawafRoundCount: 3, doneStages: ['ihram'] })));
  await capture('umrah-guide');
  await scroll(0.6);
  await capture('umrah-guide-middle');
  await scroll();
  await capture('umrah-guide-end');
  await page.getByRole('button', { name: t('umrah.startNew') }).click();
  await capture('umrah-abandon');
});

test('stage detail', async ({ open, capture, scroll }) => {
  await open('/umrah/tawaf');
  await capture('umrah-stage');
  await scroll(2);
  await capture('umrah-stage-steps');
  await scroll();
  await capture('umrah-stage-end');
});

test('stages out of order', async ({ open, capture, page, t }) => {
  await open('/umrah/sai', seedSession(createSession({ saiRoundCount: 4 })));
  await capture('umrah-order-warning');
  await page
    .getByRole('button', { name: t('umrah.detail.markDone', { stage: t('umrah.stages.sai') }) })
    .click();
  await capture('umrah-partial-count');
  await page.getByRole('button', { name: t('umrah.partialCount.confirm') }).click();
  await capture('umrah-stage-done');
});

test('Tahallul with unfinished stages', async ({ open, capture, page, t }) => {
  await open('/umrah/tahallul', seedSession(createSession({ tawafRoundCount: 4, doneStages: ['ihram'] })));
  await page
    .getByRole('button', { name: t('umrah.detail.markDone', { stage: t('umrah.stages.tahallul') }) })
    .click();
  await capture('umrah-unfinished-dialog');
  await page.getByRole('button', { name: t('umrah.unfinished.confirm') }).click();
  await capture('umrah-guide-unfinished');
  await page.getByRole('button', { name: t('umrah.startNew') }).click();
  await capture('umrah-start-or-reopen');
});

test('completion', async ({ open, capture, scroll, page, t }) => {
  await open('/umrah-completion', seedSession(createCompletedSession()));
  await capture('umrah-completion');
  await scroll();
  await capture('umrah-completion-end');
  await page.getByRole('button', { name: t('umrah.completion.close') }).click();
  await capture('umrah-guide-completed');
});

test('history', async ({ open, capture, page, t }) => {
  const startMs = Date.parse('2027-01-15T05:00:00Z') - 3 * MS_PER_DAY;
  const abandonedSession = abandonSession(
    createSession({ id: 'old', startMs, doneStages: ['ihram'] }),
    startMs,
  );
  await open('/umrah-history', {
    records: { 'umrah/current': createCompletedSession(), 'umrah/history/old': abandonedSession },
  });
  await capture('umrah-history');
  await page.getByRole('button', { name: t('umrah.history.deleteLabel', { date: '15' }) }).click();
  await capture('umrah-history-delete');
});

for (const [name, storage] of [
  ['empty', 'none'],
  ['loading', 'history-pending'],
  ['error', 'history-error'],
] as const) {
  test(`history ${name}`, async ({ open, capture }) => {
    await open('/umrah-history', { storage });
    await capture(`umrah-history-${name}`);
  });
}

test('Tahallul with Ihram unmarked', async ({ open, capture, page, t }) => {
  await open('/umrah/tahallul', {
    records: { 'umrah/current': createSession({ tawafRoundCount: 7, saiRoundCount: 7 }) },
  });
  await capture('umrah-tahallul');
  await page
    .getByRole('button', { name: t('umrah.detail.markDone', { stage: t('umrah.stages.tahallul') }) })
    .click();
  await capture('umrah-unmarked-ihram');
});
