import { test } from './fixtures';

const LONDON = { locationMode: 'city', cityId: 'london' } as const;
const GPS = { locationMode: 'gps' } as const;

test('qibla: turning', async ({ open, capture, scroll }) => {
  await open('/qibla', { settings: LONDON, heading: '94', now: '2027-01-15T10:00Z' });
  await capture('qibla');
  await scroll();
  await capture('qibla-end');
});

test('qibla: facing, at night', async ({ open, capture }) => {
  await open('/qibla', { settings: LONDON, heading: '118', now: '2027-01-15T20:00Z' });
  await capture('qibla-facing');
});

for (const heading of ['low-accuracy', 'none']) {
  test(`qibla: heading ${heading}`, async ({ open, capture }) => {
    await open('/qibla', { settings: { locationMode: 'city', cityId: 'jeddah' }, heading });
    await capture(`qibla-heading-${heading}`);
  });
}

test('qibla: saved city after a GPS failure', async ({ open, capture }) => {
  await open('/qibla', { settings: { ...LONDON, ...GPS }, location: 'disabled', heading: '200' });
  await capture('qibla-fallback-city');
});

test('qibla: Makkah as the chosen city', async ({ open, capture, page, scroll, t }) => {
  await open('/qibla', { settings: { locationMode: 'city' }, location: 'denied' });
  await capture('qibla-needs-fix');
  await page.getByRole('button', { name: t('location.useMyLocation') }).click();
  await scroll();
  await capture('qibla-denied');
});

for (const [name, location] of Object.entries({
  'at-kaaba': '21.4210,39.8250',
  'imprecise-fix': '21.4155,39.8645,3000',
  locating: 'timeout',
})) {
  test(`qibla: ${name}`, async ({ open, capture }) => {
    await open('/qibla', { settings: GPS, location });
    await capture(`qibla-${name}`);
  });
}

test('qibla: no location', async ({ open, capture }) => {
  await open('/qibla', { settings: { cityId: null, lat: null, lng: null, tz: null }, location: 'denied' });
  await capture('qibla-no-location');
});
