import { screen } from '@testing-library/react-native';

import { pressButton, pressByRole, renderApp } from '@/tests/support/render-app';

test('a tab press selects that tab', async () => {
  await renderApp();

  await pressByRole('tab', 'Prayers');

  expect(screen.getByRole('tab', { name: 'Prayers' })).toBeSelected();
});

test('Back from a linked screen leads to Home', async () => {
  await renderApp({ path: '/qibla' });

  await pressButton('Back');

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});
