import { test } from './fixtures';

test('widget gallery on iOS', async ({ open, capture, scroll }) => {
  await open('/widgets');
  await capture('widgets-ios');
  await scroll(0.9);
  await capture('widgets-ios-middle');
  await scroll();
  await capture('widgets-ios-end');
});

test('widget gallery on Android', async ({ open, capture, scroll, page, t }) => {
  await open('/widgets', { widgets: 'android' });
  await capture('widgets-android');
  await page.evaluate('devServices.widgetPublisher.supportsPinning = false');
  await page.getByRole('button', { name: t('widgets.gallery.fullDay') }).click();
  await scroll(0.5);
  await capture('widgets-android-no-pinning');
});

test('widget gallery without a location', async ({ open, capture }) => {
  await open('/widgets', { settings: { cityId: null, lat: null, lng: null, tz: null } });
  await capture('widgets-empty');
});
