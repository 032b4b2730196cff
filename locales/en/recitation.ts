export const recitation = {
  meaning: 'Meaning (not an official translation)',
  source: 'Source: {{label}}',
  repeat_one: 'Once',
  repeat_other: '{{count}} times',
  ihramFigures: {
    cloths: 'Men: two cloths, shoulders covered',
    dress: 'Women: modest clothes in any colour',
  },
  tawafPlan: {
    description:
      'Plan of Tawaf from above. Each round starts at the Black Stone and passes Maqam Ibrahim, the outside of the Hijr and the Yemeni Corner, with the Kaaba on your left.',
    direction: 'Keep the Kaaba on your left',
    blackStone: 'Black Stone: start and finish',
    maqam: 'Maqam Ibrahim',
    hijr: 'The Hijr: stay outside its wall',
    yemeniCorner: 'Yemeni Corner',
  },
  saiPlan: {
    description: 'Plan of Sa‘i. It starts at Safa and ends at Marwah. The green markers are nearer to Safa.',
    safa: 'Safa',
    marwah: 'Marwah',
    start: 'Start',
    finish: 'Finish',
    oddRounds: 'Rounds 1, 3, 5 and 7: to Marwah',
    evenRounds: 'Rounds 2, 4 and 6: to Safa',
    greenMarkers: 'The two green markers',
    'to-marwah': 'Plan: heading to Marwah',
    'to-safa': 'Plan: heading to Safa',
  },
  tahallulFigures: {
    shave: 'Men: shave the whole head',
    shorten: 'Or shorten all of it',
    braid: 'Women: a fingertip’s length',
  },
} as const;
