import type { Page } from '@playwright/test';

import { RIYADH_SETTINGS } from '@/tests/support/stored-records';

import { test } from './fixtures';

const FRESH_INSTALL = { isOnboardingComplete: false, cityId: null, lat: null, lng: null, tz: null };

async function centerOnText(page: Page, text: string): Promise<void> {
  await page
    .getByText(text)
    .filter({ visible: true })
    .last()
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

test('onboarding with location denied', async ({ open, capture, scroll, page }) => {
  await open('/', { settings: FRESH_INSTALL, location: 'denied' });
  await capture('onboarding');
  await scroll();
  await capture('onboarding-end');
  await page.getByTestId('onboarding-use-location').click();
  await capture('cities-denied');
});

test('onboarding while locating', async ({ open, capture, page }) => {
  await open('/', { settings: FRESH_INSTALL, location: 'timeout' });
  await page.getByTestId('onboarding-use-location').click();
  await capture('onboarding-locating');
});

test('city picker', async ({ open, capture, scroll, page }) => {
  await open('/cities');
  await capture('cities');
  await scroll(2);
  await capture('cities-scrolled');
  await page.getByTestId('city-search').fill('ma');
  await capture('cities-results');
  await page.getByTestId('city-search').fill('Timbuktu');
  await capture('cities-empty');
});

test('city picker while locating', async ({ open, capture, page, t }) => {
  await open('/cities', { settings: RIYADH_SETTINGS, location: 'timeout' });
  await page.getByRole('button', { name: t('location.useMyLocation') }).click();
  await capture('cities-locating');
});

test('fallback to the saved city', async ({ open, capture, page, t }) => {
  await open('/home', { settings: { locationMode: 'gps' }, location: 'denied' });
  await centerOnText(page, t('location.failure.denied.title'));
  await capture('location-fallback');
  await open('/settings', { location: 'denied' });
  await centerOnText(page, t('location.failure.denied.title'));
  await capture('location-settings');
});

test('last fix in another time zone', async ({ open, capture, page, t }) => {
  const lastFix = { cityId: null, lat: -13.83, lng: -171.77, tz: 'Pacific/Apia' };
  await open('/home', { settings: { locationMode: 'gps', ...lastFix }, location: 'disabled' });
  await centerOnText(page, t('location.failure.disabled.title'));
  await capture('location-last-fix');
});
