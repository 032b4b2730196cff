import { fireEvent, screen } from '@testing-library/react-native';

import { createTasbihRecords } from '@/tests/support/create-tasbih-records';
import { pressButton, pressByRole, renderApp } from '@/tests/support/render-app';

const RANGE_MESSAGE = 'Enter a whole number from 1 to 99,999.';

function openTasbih(current) {
  return renderApp({ path: '/tasbih', records: createTasbihRecords(current) });
}

function expectCount(count) {
  expect(screen.getByLabelText(`Current count: ${count}`)).toHaveTextContent(new RegExp(`^${count}`));
}

async function saveText(fieldLabel, text) {
  fireEvent.changeText(screen.getByLabelText(fieldLabel), text);
  await pressButton('Save');
}

test('acceptance check 9: at 32 of 33 a tap gives a pulse and a toast, and the next tap shows 34', async () => {
  const { services } = await openTasbih({ count: 32, target: 33 });

  await pressButton('Count');

  expect(services.haptics.events).toEqual(['success']);
  expect(screen.getByText('Target reached: 33')).toBeOnTheScreen();

  await pressButton('Count');

  expectCount(34);
});

test('undo at the target withdraws the toast', async () => {
  await openTasbih({ count: 32, target: 33 });
  await pressButton('Count');

  await pressButton('Undo');

  expectCount(32);
  expect(screen.queryByText('Target reached: 33')).toBeNull();
});

test('at 99,999 the count button is disabled and says why', async () => {
  await openTasbih({ count: 99_999 });

  expect(screen.getByRole('button', { name: 'Count' })).toBeDisabled();
  expect(screen.getByText(/highest count/)).toBeOnTheScreen();
});

test.each(['٣٣', '۳۳', ' 33 '])('the custom target "%s" is 33', async (text) => {
  await openTasbih({ target: null });
  await pressButton('No target');

  await saveText('Another number', text);

  expect(screen.getByLabelText('Target: 33')).toBeOnTheScreen();
});

test.each(['0', '100000', '3.5'])(
  'the custom target "%s" stays in its field beside the allowed range',
  async (text) => {
    await openTasbih({ target: null });
    await pressButton('No target');

    await saveText('Another number', text);

    expect(screen.getByText(RANGE_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByLabelText('Another number')).toHaveDisplayValue(text);
  },
);

test('a custom phrase that was typed before the sheet closed can still be saved', async () => {
  await openTasbih({});
  await pressButton(/^Change the phrase/);
  await pressButton('Write your own');
  fireEvent.changeText(screen.getByLabelText('Phrase'), ' يا رب ');
  await pressButton('Close');

  await pressButton(/^Change the phrase/);
  await pressButton('Write your own');
  await pressButton('Save');

  expect(screen.getByLabelText('Change the phrase: يا رب')).toBeOnTheScreen();
});

test('the count of the previous phrase appears in the history', async () => {
  await openTasbih({ count: 12 });
  await pressButton(/^Change the phrase/);
  await pressByRole('radio', 'Allāhu akbar');

  await pressButton('Tasbih history');

  expect(screen.getByText('12 of 33')).toBeOnTheScreen();
});

test('reset takes effect only after it is confirmed', async () => {
  await openTasbih({ count: 12 });

  await pressButton('Reset');
  expectCount(12);

  await pressButton('Save and reset');
  expectCount(0);
});

test('undo stores a deleted session again', async () => {
  const records = createTasbihRecords(null, [{ id: 'past', count: 12 }]);
  const { storedTexts } = await renderApp({ path: '/tasbih/history', records });
  await pressButton(/^Delete the session/);
  expect(screen.getByText('No sessions yet')).toBeOnTheScreen();

  await pressButton('Undo');

  expect(screen.getByText('12 of 33')).toBeOnTheScreen();
  expect(storedTexts.has('tasbih/history/past')).toBe(true);
});

test('a history of 10,000 sessions renders only the rows near the viewport', async () => {
  await renderApp({ path: '/tasbih/history', records: createTasbihRecords(null, Array(10_000).fill({})) });

  expect(screen.getAllByText('33 of 33').length).toBeLessThan(30);
});
