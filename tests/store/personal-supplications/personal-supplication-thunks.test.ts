import { createDraft } from '@/lib/personal-supplications/personal-supplication';
import {
  commitDraft,
  deleteSupplication,
  readSupplications,
  storeDraft,
} from '@/store/personal-supplications/personal-supplication-thunks';
import { clearAllData } from '@/store/storage/clear-all-data';
import { advanceTimers, openTestStore } from '@/tests/support/create-test-store';

const createNewDraft = (text, personName = '') => ({ ...createDraft(null), text, personName });

async function readAfterRestart({ storedTexts }) {
  await advanceTimers();
  const { store } = await openTestStore({ storedTexts });
  return store.dispatch(readSupplications());
}

async function addSupplications({ store }, texts) {
  const supplications = [];
  for (const text of texts) {
    supplications.push(store.dispatch(commitDraft(createNewDraft(text))));
    await advanceTimers(1000);
  }
  return supplications;
}

async function readTextsAfterRestart(app) {
  return (await readAfterRestart(app)).supplications.map(({ text }) => text);
}

test('supplications survive a restart, newest first', async () => {
  const app = await openTestStore();

  await addSupplications(app, ['first', 'second']);

  expect(await readTextsAfterRestart(app)).toEqual(['second', 'first']);
});

test('a text is stored as typed, apart from its outer spaces', async () => {
  const app = await openTestStore();

  await addSupplications(app, ['  رَبِّ اغْفِرْ\n\n<b>{{count}}</b> "🤲" ']);

  expect(await readTextsAfterRestart(app)).toEqual(['رَبِّ اغْفِرْ\n\n<b>{{count}}</b> "🤲"']);
});

test('an edit keeps the position in the list', async () => {
  const app = await openTestStore();
  const [first] = await addSupplications(app, ['first', 'second']);

  app.store.dispatch(commitDraft({ ...createDraft(first), text: 'edited' }));

  expect(await readTextsAfterRestart(app)).toEqual(['second', 'edited']);
});

test('deleting one supplication keeps the others', async () => {
  const app = await openTestStore();
  const [first] = await addSupplications(app, ['first', 'second']);

  app.store.dispatch(deleteSupplication(first.id));

  expect(await readTextsAfterRestart(app)).toEqual(['second']);
});

test('a draft over the length limit survives a restart whole', async () => {
  const app = await openTestStore();
  const draft = createNewDraft('ا'.repeat(5000), 'Amina');

  app.store.dispatch(storeDraft(draft));

  expect((await readAfterRestart(app)).draft).toEqual(draft);
});

test('a draft without changes is not offered after a restart', async () => {
  const app = await openTestStore();
  app.store.dispatch(storeDraft(createNewDraft('a')));

  app.store.dispatch(storeDraft(createNewDraft('')));

  expect((await readAfterRestart(app)).draft).toBeNull();
});

test('a paste of 3 million characters keeps every storage row under 1 MB', async () => {
  const { store, storedTexts } = await openTestStore();
  const paste = '\u0001'.repeat(3_000_000);

  store.dispatch(storeDraft(createNewDraft(paste, paste)));
  await advanceTimers();

  expect(Buffer.byteLength(storedTexts.get('personal-supplications/draft'))).toBeLessThan(1_000_000);
});

test('start-up reads no supplication', async () => {
  const app = await openTestStore();
  await addSupplications(app, ['first']);
  const getSpy = jest.spyOn(app.storedTexts, 'get');

  await openTestStore({ storedTexts: app.storedTexts });

  const readKeys = getSpy.mock.calls.map(([key]) => key);
  expect(readKeys).toContain('settings');
  expect(readKeys.filter((key) => key.startsWith('personal-supplications/'))).toEqual([]);
});

test('a corrupt record does not hide the others', async () => {
  const app = await openTestStore();
  await addSupplications(app, ['first']);

  app.storedTexts.set('personal-supplications/entries/corrupt', '{"formatVersion":1,"val');

  expect(await readTextsAfterRestart(app)).toEqual(['first']);
});

test('Clear all data removes the supplications and the draft', async () => {
  const app = await openTestStore();
  await addSupplications(app, ['first']);
  app.store.dispatch(storeDraft(createNewDraft('unfinished')));

  await app.store.dispatch(clearAllData());

  expect(await readAfterRestart(app)).toEqual({ supplications: [], draft: null });
});
