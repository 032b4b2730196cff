import { resolveQiblaMode } from '@/lib/qibla/resolve-qibla-mode';

test.each([
  ['a distant city', 4794, null, false, 'compass'],
  ['a distant position while a new fix is awaited', 66, 10, true, 'compass'],
  ['Makkah as a city', 0.7, null, false, 'needs-fix'],
  ['an earlier fix in Makkah while a new one is awaited', 4, 10, true, 'locating'],
  ['a fix 1 km from the Kaaba', 1, 10, false, 'at-kaaba'],
  ['a fix on the Kaaba', 0, 65, false, 'at-kaaba'],
  ['a fix just beyond 1 km', 1.05, 10, false, 'compass'],
  ['an approximate fix in Makkah', 4, 3000, false, 'imprecise-fix'],
  ['an approximate fix that lands on the Kaaba', 0.5, 3000, false, 'imprecise-fix'],
  ['an approximate fix in Jeddah', 66, 3000, false, 'compass'],
])(
  '%s (%d km, accuracy %s m, isLocating %s) gives the mode %s',
  (_description, kaabaDistanceKm, accuracyMeters, isLocating, expectedMode) => {
    const fix = accuracyMeters && { accuracyMeters };

    expect(resolveQiblaMode({ kaabaDistanceKm, fix, isLocating })).toBe(expectedMode);
  },
);

test('a fix of unknown accuracy is trusted', () => {
  const fix = { accuracyMeters: null };

  expect(resolveQiblaMode({ kaabaDistanceKm: 4, fix, isLocating: false })).toBe('compass');
});
