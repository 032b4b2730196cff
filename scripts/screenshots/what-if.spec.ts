import { DEFAULT_NOW } from '@/tests/support/stored-records';

import { test } from './fixtures';

test('what if, from the guide', async ({ open, capture, page, language }) => {
  await open('/what-if');
  await capture('what-if');

  const question = page.getByRole('button', { name: language === 'ar' ? 'جاءني الحيض' : 'My period starts' });
  await question.click();
  await question.evaluate((element) => element.scrollIntoView());
  await capture('what-if-answer');
});

test('what if, from the counter', async ({ open, capture, page, t, language }) => {
  const roundLogs = [1, 2, 3, 4].map((round) => ({ id: `${round}`, round, at: DEFAULT_NOW, undone: false }));
  await open('/what-if/voluntary-tawaf', { records: { 'umrah/voluntary-tawaf': roundLogs } });
  await page.getByRole('button', { name: language === 'ar' ? 'شككت' : 'unsure' }).click();
  await capture('what-if-action');

  await page.getByRole('button', { name: t('whatIf.actions.undo-round.label') }).click();
  await capture('what-if-confirmation');

  await page.getByRole('button', { name: t('common.cancel') }).click();
  await page
    .getByRole('button', { name: language === 'ar' ? 'وضوئي أثناء الطواف' : 'wudu during Tawaf' })
    .click();
  await page.getByRole('button', { name: t('whatIf.actions.restart-tawaf.label') }).click();
  await capture('what-if-restart');
});
