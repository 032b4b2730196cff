import { screen } from '@testing-library/react-native';

import { changeText, pressButton, renderApp } from '@/tests/support/render-app';

const SAVED = { id: '1', text: 'Good health', personName: 'Amina', createdAtMs: 0 };

const getTextInput = () => screen.getByLabelText('Supplication');

async function renderWithEditor(buttonName) {
  const app = await renderApp({
    path: '/my-supplications',
    records: { 'personal-supplications/entries/1': SAVED },
  });
  await pressButton(buttonName);
  return app;
}

test('a saved supplication appears in the list', async () => {
  await renderWithEditor('Add a supplication');
  await changeText(getTextInput(), 'A safe journey');

  await pressButton('Save');

  expect(screen.getByText('A safe journey')).toBeOnTheScreen();
  expect(screen.getByText('2 supplications')).toBeOnTheScreen();
});

test('an edit replaces the text in the list', async () => {
  await renderWithEditor('Edit or delete: Amina');
  await changeText(getTextInput(), 'A long life');

  await pressButton('Save');

  expect(screen.getByText('A long life')).toBeOnTheScreen();
  expect(screen.queryByText('Good health')).toBeNull();
});

test('a deletion that was undone stays undone after a restart', async () => {
  const { restart } = await renderWithEditor('Edit or delete: Amina');
  await pressButton('Delete');
  expect(screen.queryByText('Good health')).toBeNull();

  await pressButton('Undo');
  await restart();

  expect(screen.getByText('Good health')).toBeOnTheScreen();
});

test('saving a blank supplication says what is missing', async () => {
  await renderWithEditor('Add a supplication');

  await pressButton('Save');

  expect(screen.getByText('Write the supplication first.')).toBeOnTheScreen();
});

test('a text over the limit stays whole, and the error says how much to remove', async () => {
  await renderWithEditor('Add a supplication');
  await changeText(getTextInput(), 'a'.repeat(2005));

  await pressButton('Save');

  expect(screen.getByText('The limit is 2000 characters. Remove 5 characters to save.')).toBeOnTheScreen();
  expect(getTextInput()).toHaveDisplayValue('a'.repeat(2005));
});

test('closing the editor asks before it discards typed text', async () => {
  await renderWithEditor('Add a supplication');
  await changeText(getTextInput(), 'A safe');

  await pressButton('Close');
  await pressButton('Keep writing');

  expect(getTextInput()).toHaveDisplayValue('A safe');
});

test('unsaved text is back in the editor after a restart', async () => {
  const { restart } = await renderWithEditor('Add a supplication');
  await changeText(getTextInput(), 'A safe');

  await restart();

  expect(getTextInput()).toHaveDisplayValue('A safe');
});
