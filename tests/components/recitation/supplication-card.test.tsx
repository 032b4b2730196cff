import { renderAsync, screen } from '@testing-library/react-native';

import { SupplicationCard } from '@/components/recitation/supplication-card';
import { DARK_THEME } from '@/constants/theme';
import { HADITH_FONT, QURAN_FONT } from '@/constants/typography';
import { AppearanceContext } from '@/hooks/use-appearance';
import { getArabicParagraphs } from '@/lib/content/recitation';
import { getSupplication } from '@/lib/content/umrah-content';

async function renderCard(id, { language = 'en', isCompact } = {}) {
  const supplication = getSupplication(id);
  await renderAsync(
    <AppearanceContext value={{ language, theme: DARK_THEME, fontMultiplier: 1 }}>
      <SupplicationCard supplication={supplication} isCompact={isCompact} />
    </AppearanceContext>,
  );
  return supplication;
}

test.each([
  ['between-the-corners', QURAN_FONT],
  ['talbiyah', HADITH_FONT],
])('%s is set in %s, right to left, in the English interface', async (id, fontFamily) => {
  const [{ text }] = getArabicParagraphs(await renderCard(id));

  expect(screen.getByText(text)).toHaveStyle({ fontFamily, writingDirection: 'rtl' });
});

test('the English meaning is labelled as unofficial', async () => {
  await renderCard('talbiyah');

  expect(screen.getByText('Meaning (not an official translation)')).toBeOnTheScreen();
});

test('the compact card keeps the transliteration and omits the meaning', async () => {
  const { transliteration, meaning } = await renderCard('talbiyah', { isCompact: true });

  expect(screen.getByText(transliteration)).toBeOnTheScreen();
  expect(screen.queryByText(meaning)).toBeNull();
});

test('the Arabic card has no Latin text', async () => {
  await renderCard('talbiyah', { language: 'ar' });

  expect(screen.queryByText(/[a-z]/i)).toBeNull();
});

test('a repeated dhikr shows its count', async () => {
  await renderCard('dhikr-safa-marwah', { language: 'ar' });

  expect(screen.getByText('3 مرات')).toBeOnTheScreen();
});
