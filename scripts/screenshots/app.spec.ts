import { test } from './fixtures';

test('storage read error', async ({ open, capture }) => {
  await open('/home', { storage: 'read-error' });
  await capture('app-read-error');
});

test('home', async ({ open, capture, scroll }) => {
  await open('/home');
  await capture('home');
  await scroll();
  await capture('home-end');
});
