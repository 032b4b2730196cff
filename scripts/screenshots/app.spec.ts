import { test } from './fixtures';

test('storage read error', async ({ open, capture }) => {
  await open('/home', { storage: 'read-error' });
  await capture('app-read-error');
});

test('crash, from a clock beyond the Hijri table', async ({ open, capture }) => {
  await open('/home', { now: '2090-01-01T00:00:00Z' });
  await capture('app-crash');
});

test('home', async ({ open, capture, scroll }) => {
  await open('/home');
  await capture('home');
  await scroll();
  await capture('home-end');
});
