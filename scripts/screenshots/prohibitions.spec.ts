import { test } from './fixtures';

test('prohibitions', async ({ open, capture, scroll, page, t, language }) => {
  await open('/prohibitions');
  await capture('prohibitions');

  await page.getByRole('button', { name: t('prohibitions.headings.allowed') }).click();
  await capture('prohibitions-allowed');
  await scroll();
  await capture('prohibitions-end');

  await page.getByRole('searchbox').fill(language === 'ar' ? 'جوارب' : 'socks');
  await capture('prohibitions-results');

  await page.getByRole('searchbox').fill('pizza');
  await capture('prohibitions-empty');
});
