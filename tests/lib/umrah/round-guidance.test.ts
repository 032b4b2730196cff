import {
  getSaiDirection,
  listRoundSunnahs,
  listRoundSupplications,
  listStepsAfterRounds,
} from '@/lib/umrah/round-guidance';

const ROUNDS = [1, 2, 3, 4, 5, 6, 7];

function listRoundsWithSunnah(counterId, sunnah) {
  return ROUNDS.filter((round) => listRoundSunnahs(counterId, round).includes(sunnah));
}

function listRoundsWithSupplication(counterId, supplicationId) {
  return ROUNDS.filter((round) =>
    listRoundSupplications(counterId, round).some(({ id }) => id === supplicationId),
  );
}

test.each([
  ['tawaf', 'ramal', [1, 2, 3]],
  ['tawaf', 'idtiba', ROUNDS],
  ['sai', 'harwalah', ROUNDS],
  ['sai', 'idtiba', []],
  ['voluntary-tawaf', 'ramal', []],
  ['voluntary-tawaf', 'idtiba', []],
])('in %s, %s belongs to rounds %j', (counterId, sunnah, expectedRounds) => {
  expect(listRoundsWithSunnah(counterId, sunnah)).toEqual(expectedRounds);
});

test.each([
  ['tawaf', 'between-the-corners', ROUNDS],
  ['voluntary-tawaf', 'takbir-black-stone', ROUNDS],
  ['sai', 'approach-safa', [1]],
  ['sai', 'dhikr-safa-marwah', ROUNDS],
])('in %s, %s is said in rounds %j', (counterId, supplicationId, expectedRounds) => {
  expect(listRoundsWithSupplication(counterId, supplicationId)).toEqual(expectedRounds);
});

test('rounds 1, 3, 5 and 7 go to Marwah', () => {
  expect(ROUNDS.filter((round) => getSaiDirection(round) === 'to-marwah')).toEqual([1, 3, 5, 7]);
});

test.each([
  ['tawaf', ['cover-shoulder', 'two-rakahs', 'zamzam']],
  ['voluntary-tawaf', ['two-rakahs', 'zamzam']],
  ['sai', ['finish-sai', 'cut-hair-men', 'cut-hair-women']],
])('the steps after %s are %j', (counterId, expectedIds) => {
  expect(listStepsAfterRounds(counterId).map(({ id }) => id)).toEqual(expectedIds);
});
