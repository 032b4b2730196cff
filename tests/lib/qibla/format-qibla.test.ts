import { formatBearing, formatKaabaDistance, formatTurn } from '@/lib/qibla/format-qibla';
import { toTurn } from '@/lib/qibla/turn';
import { getTranslator } from '@/locales/get-translator';

test('a bearing that rounds up to a full circle reads 0°', () => {
  expect(formatBearing(359.6)).toBe('0°');
});

test.each([
  [4793.7, 'en', '4,794 km to the Kaaba'],
  [4793.7, 'ar', 'تبعد الكعبة 4,794 كم'],
  [1.44, 'en', '1.4 km to the Kaaba'],
])('%d km in %s reads "%s"', (distanceKm, language, expectedText) => {
  expect(formatKaabaDistance(distanceKm, getTranslator(language))).toBe(expectedText);
});

test.each([
  [24, 'heading', 'en', 'Turn right 24°'],
  [-65, 'north', 'en', 'Face north, then turn 65° left'],
  [0.35, 'north', 'en', 'Face north: that is the Qibla'],
  [-31, 'sun', 'en', 'Face the sun, then turn 31° left.'],
  [2, 'heading', 'ar', 'استدر يمينًا درجتين'],
  [-5, 'heading', 'ar', 'استدر يسارًا 5\u00A0درجات'],
  [119, 'heading', 'ar', 'استدر يمينًا 119\u00A0درجة'],
])('a rotation of %d from the %s in %s reads "%s"', (rotationDegrees, start, language, expectedText) => {
  expect(formatTurn(toTurn(rotationDegrees), start, getTranslator(language))).toBe(expectedText);
});
