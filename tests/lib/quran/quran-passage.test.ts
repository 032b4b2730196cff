import { getPassageText, getVerse } from '@/lib/quran/quran-passage';

function getExcerpt(ayah, firstWord, lastWord) {
  return getPassageText({ surah: 2, firstAyah: ayah, lastAyah: ayah, excerpt: { firstWord, lastWord } });
}

test('each verse of a passage ends with a no-break space and its Arabic-Indic number', () => {
  const text = getPassageText({ surah: 112, firstAyah: 1, lastAyah: 2 });

  expect(text).toBe(`${getVerse(112, 1)}\u00A0١ ${getVerse(112, 2)}\u00A0٢`);
});

test('a three-digit ayah number keeps its digit order', () => {
  expect(getPassageText({ surah: 2, firstAyah: 255, lastAyah: 255 })).toMatch(/\u00A0٢٥٥$/);
});

test('an excerpt is the given word range, without an ayah number', () => {
  expect(getExcerpt(201, 4, 5)).toBe(getVerse(2, 201).split(' ').slice(3, 5).join(' '));
});

test('an excerpt omits the hizb mark before its first word', () => {
  expect(`\u06DE\u00A0${getExcerpt(158, 1, 1)}`).toBe(getVerse(2, 158).split(' ')[0]);
});

test('an excerpt omits the pause mark after its last word', () => {
  expect(`${getExcerpt(125, 11, 11)}\u06D6`).toBe(getVerse(2, 125).split(' ')[10]);
});

test('a verse that is not bundled raises an error that names it', () => {
  expect(() => getVerse(3, 7)).toThrow('3:7');
});
