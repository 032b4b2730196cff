import { screen } from '@testing-library/react-native';

import { selectRoundCount } from '@/store/umrah/umrah-selectors';
import { createSession } from '@/tests/support/create-umrah-session';
import { changeText, pressButton, renderApp } from '@/tests/support/render-app';

describe('Ihram prohibitions', () => {
  async function searchFor(query) {
    await renderApp({ path: '/prohibitions' });
    await changeText(screen.getByLabelText('Search the list'), query);
  }

  test('an Arabic query finds the prohibition, with what is due and its source', async () => {
    await searchFor('اظفار');

    expect(screen.getByTestId('prohibition-row')).toHaveTextContent(
      /Cutting nails.*Forbidden for men and women.*Fidyah: fast 3 days.*Ibn Baz/,
    );
  });

  test('an allowed act is marked as allowed', async () => {
    await searchFor('umbrella');

    expect(screen.getByTestId('prohibition-row')).toHaveTextContent(/Umbrella and shadeAllowed/);
  });

  test('the empty state leads back to the grouped list', async () => {
    await searchFor('pizza');

    await pressButton('Show the full list');

    expect(screen.getByRole('heading', { name: 'Forbidden for everyone' })).toBeOnTheScreen();
  });
});

describe('What if', () => {
  async function openAnswer(path, question) {
    const records = { 'umrah/current': createSession({ tawafRoundCount: 4 }) };
    const { store } = await renderApp({ path, records });
    await pressButton(question);
    return { getRoundCount: () => selectRoundCount(store.getState(), 'tawaf') };
  }

  test('a confirmed doubt lowers the count from 4 to 3', async () => {
    const { getRoundCount } = await openAnswer('/what-if/tawaf', 'I am unsure of the count');

    await pressButton('Go down one round');
    await pressButton('Change the count to 3');

    expect(getRoundCount()).toBe(3);
  });

  test('a cancelled restart keeps the count', async () => {
    const { getRoundCount } = await openAnswer('/what-if/tawaf', 'I lose my wudu during Tawaf');

    await pressButton('Restart Tawaf');
    await pressButton('Cancel');

    expect(getRoundCount()).toBe(4);
  });

  test('opened from the guide, an answer offers no change of the count', async () => {
    await openAnswer('/what-if', 'I am unsure of the count');

    expect(screen.getByText(/Take the lower number/)).toBeOnTheScreen();
    expect(screen.queryByText('Go down one round')).toBeNull();
  });
});
