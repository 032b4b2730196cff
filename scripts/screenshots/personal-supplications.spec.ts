import { test } from './fixtures';

const PATH = '/my-supplications';

const records = Object.fromEntries(
  [
    { personName: '', text: 'O Allah, bless our home and guide our children.' },
    { personName: 'Yusuf', text: 'Success in his exams, and a job close to his parents.' },
    { personName: 'والدتي', text: 'اللهم اشفِ أمي شفاءً لا يغادر سقمًا، وارزقها زيارة بيتك الحرام.' },
  ].map((entry, index) => [
    `personal-supplications/entries/${index}`,
    { ...entry, id: String(index), createdAtMs: index },
  ]),
);

test('supplications: adding the first one', async ({ open, capture, page, t }) => {
  await open(PATH);
  await capture('supplications-empty');
  await page.getByRole('button', { name: t('personalSupplications.add') }).click();
  await capture('supplications-add');
  await page
    .getByRole('textbox', { name: t('personalSupplications.editor.textLabel'), exact: true })
    .fill(t('personalSupplications.empty.message').repeat(25));
  await capture('supplications-too-long');
  await page.getByRole('button', { name: t('common.close') }).click();
  await capture('supplications-discard');
});

test('supplications: editing and deleting', async ({ open, capture, page, t }) => {
  await open(PATH, { records });
  await capture('supplications');
  await page.getByRole('button', { name: t('personalSupplications.editLabel', { title: 'والدتي' }) }).click();
  await capture('supplications-edit');
  await page.getByRole('button', { name: t('common.delete'), exact: true }).click();
  await capture('supplications-deleted');
});

for (const storage of ['history-error', 'history-pending']) {
  test(`supplications: ${storage}`, async ({ open, capture }) => {
    await open(PATH, { storage });
    await capture(`supplications-${storage}`);
  });
}
