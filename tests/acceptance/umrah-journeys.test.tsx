import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, pressButton, pressByRole, renderApp } from '@/tests/support/render-app';

const ROUND_DURATION_MS = 5 * 60_000;

async function countRounds({ clock }, buttonName, roundCount) {
  const incrementButton = screen.getByRole('button', { name: buttonName });
  for (let roundIndex = 0; roundIndex < roundCount; roundIndex++) {
    clock.setTime(new Date(clock.now() + ROUND_DURATION_MS).toISOString());
    fireEvent.press(incrementButton);
    await advanceTime();
  }
}

function expectText(text) {
  expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
}

test('a man performs an Umrah in Arabic at the largest font size', async () => {
  const { services } = await renderApp({ path: '/umrah', settings: { lang: 'ar', fontScale: 3 } });

  await pressButton('ابدأ العمرة');
  await pressButton('رجل');
  await pressButton('أتممت الإحرام');
  await pressButton('التالي: الطواف');
  await pressButton('افتح العدّاد');

  await countRounds(services, 'أتممت الشوط', 2);
  expectText(/^الرَّمَل/);
  await countRounds(services, 'أتممت الشوط', 1);
  expect(screen.queryByText(/^الرَّمَل/)).toBeNull();
  await countRounds(services, 'أتممت الشوط', 4);
  expectText('غطِّ كتفك');

  await pressButton('انتقل إلى السعي');
  expectText(/^الهرولة/);
  await countRounds(services, 'أتممت الشوط', 7);
  await pressButton('انتقل إلى التحلل');
  await pressButton('أتممت التحلل');

  expect(screen.getByRole('heading', { name: 'تمّت عمرتك' })).toBeOnTheScreen();
  expectText('انتهت محظورات الإحرام.');
});

test('a woman who reads no Arabic goes from the first launch to a finished Umrah', async () => {
  const { services } = await renderApp({ settings: null, location: '21.4225,39.8262' });
  const mensActs = /Ramal|Idtiba|Harwalah|Cover your shoulder|Shave or shorten/;

  await pressByRole('radio', 'English');
  await pressButton('Use my location');
  await pressByRole('tab', 'Umrah');
  await pressButton('Start Umrah');
  await pressButton('Woman');
  expectText(/^Labbayka?.*labbayk/i);
  await pressButton('Mark Ihram as done');
  await pressButton('Next: Tawaf');
  expect(screen.queryByText(mensActs)).toBeNull();

  await pressButton('Open the counter');
  expectText(/^Rabbanā/);
  expect(screen.queryByText(mensActs)).toBeNull();
  await countRounds(services, 'Round completed', 7);
  expectText('Pray two rak‘ahs');
  expect(screen.queryByText(mensActs)).toBeNull();

  await pressButton('Go on to Sa‘i');
  expectText('From Safa to Marwah');
  await countRounds(services, 'Round completed', 1);
  expectText('From Marwah to Safa');
  expect(screen.queryByText(mensActs)).toBeNull();
  await countRounds(services, 'Round completed', 6);

  await pressButton('Go on to Tahallul');
  expectText('Shorten your hair');
  await pressButton('Mark Tahallul as done');

  expectText('The prohibitions of Ihram have ended.');
  expect(screen.getAllByText('35 minutes')).toHaveLength(2);
});

test('a pilgrim interrupted in round 4 by the prayer and a restart finishes Tawaf', async () => {
  const app = await renderApp({ path: '/umrah', now: '2027-01-15T17:35:00+03:00' });

  await pressButton('Start Umrah');
  await pressButton('Man');
  await pressButton('Mark Ihram as done');
  await pressButton('Back');
  await pressButton('Continue Tawaf');
  await countRounds(app.services, 'Round completed', 3);
  expectText('Maghrib in 10 minutes');

  await pressButton('What if…');
  expectText('Your count stays at 3 of 7');

  const { services } = await app.restart({ now: '2027-01-15T18:25:00+03:00' });
  await pressButton('Continue Tawaf');
  expectText('You are now in round 4');
  expectText('Counted 35 minutes ago');

  await countRounds(services, 'Round completed', 4);
  expect(screen.getByRole('heading', { name: 'Tawaf is complete' })).toBeOnTheScreen();
});
