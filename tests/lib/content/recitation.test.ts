import { getArabicParagraphs, getTransliteration } from '@/lib/content/recitation';
import { getSupplication } from '@/lib/content/umrah-content';
import { getVerse } from '@/lib/quran/quran-passage';

function listScripts(recitation) {
  return getArabicParagraphs(recitation).map(({ script }) => script);
}

test('hadith wording is one paragraph in the standard script', () => {
  expect(listScripts(getSupplication('talbiyah'))).toEqual(['standard']);
});

test('a Quran excerpt is one paragraph in the Uthmani script', () => {
  expect(listScripts(getSupplication('between-the-corners'))).toEqual(['uthmani']);
});

test('a surah opens with the basmalah of the Mushaf, without an ayah number', () => {
  const [opening] = getArabicParagraphs(getSupplication('second-rakah'));

  expect(opening).toEqual({ script: 'uthmani', text: getVerse(1, 1) });
});

test("the isti'adhah is not set in the Quran font", () => {
  const recitation = { ...getSupplication('between-the-corners'), opening: 'istiadhah' };

  expect(listScripts(recitation)).toEqual(['standard', 'uthmani']);
});

test('the transliteration includes the opening', () => {
  expect(getTransliteration(getSupplication('second-rakah'))).toMatch(/^Bismillāhir-Rahmānir-Rahīm\.\nQul /);
});
