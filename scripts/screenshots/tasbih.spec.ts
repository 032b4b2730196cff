import { PRESET_PHRASES } from '@/lib/tasbih/tasbih-phrases';
import { createTasbihRecords } from '@/tests/support/create-tasbih-records';

import { test } from './fixtures';

const CUSTOM_PHRASE =
  'اللهم اشف مرضانا، وارحم موتانا، وبارك لنا في أعمارنا وأرزاقنا وذرياتنا، واجمعنا على خير';

test('tasbih and its sheets', async ({ open, capture, page, t }) => {
  const press = (name: string): Promise<void> => page.getByRole('button', { name }).last().click();

  await open('/tasbih', { records: createTasbihRecords({ count: 21 }) });
  await capture('tasbih');
  await press(t('common.reset'));
  await capture('tasbih-reset');
  await press(t('common.cancel'));
  await press(t('tasbih.target.value', { target: 33 }));
  await page.getByRole('textbox').fill('0');
  await press(t('common.save'));
  await capture('tasbih-target-error');
  await press(t('common.close'));
  await press(t('tasbih.phrase.change', { phrase: '' }));
  await capture('tasbih-phrases');
  await press(t('tasbih.phrase.writeCustom'));
  await capture('tasbih-custom-phrase');
});

test('tasbih at the target', async ({ open, capture, page }) => {
  await open('/tasbih', {
    records: createTasbihRecords({ count: 32, phrase: PRESET_PHRASES.at(-1)?.textAr }),
  });
  await page.getByTestId('tasbih-increment').click();
  await capture('tasbih-target-reached');
});

test('tasbih at the maximum', async ({ open, capture }) => {
  await open('/tasbih', {
    records: createTasbihRecords({ count: 99_999, target: null, phrase: CUSTOM_PHRASE }),
  });
  await capture('tasbih-maximum');
});

test('tasbih history', async ({ open, capture, page, t }) => {
  const pastSessions = [
    {},
    { phrase: PRESET_PHRASES[4]?.textAr, count: 100, target: 100 },
    { phrase: CUSTOM_PHRASE, count: 1250, target: null },
    { phrase: PRESET_PHRASES[1]?.textAr, count: 70, target: 99 },
  ];
  await open('/tasbih/history', { records: createTasbihRecords({ count: 21 }, pastSessions) });
  await page
    .getByRole('button', { name: t('tasbih.history.delete', { dateTime: '' }) })
    .first()
    .click();
  await capture('tasbih-history');
});

for (const [name, options] of Object.entries({
  empty: {},
  loading: { storage: 'history-pending' },
  error: { storage: 'history-error' },
})) {
  test(`tasbih history ${name}`, async ({ open, capture }) => {
    await open('/tasbih/history', options);
    await capture(`tasbih-history-${name}`);
  });
}

test('tasbih unsaved', async ({ open, capture, page }) => {
  await open('/tasbih', { storage: 'write-error' });
  await page.getByTestId('tasbih-increment').click();
  await capture('tasbih-unsaved');
});
