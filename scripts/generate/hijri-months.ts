/** Writes data/generated/hijri-months.json from the Umm al-Qura calendar in Node's ICU. */
import { writeFileSync } from 'node:fs';

import { toEpochDay } from '@/lib/time/civil-date';
import { MS_PER_DAY } from '@/lib/time/units';

// The table starts before 1970, so that a phone whose clock was reset still shows a date.
const FIRST_YEAR = 1389;
const LAST_YEAR = 1500;
const SEARCH_START_DATE = '1969-01-01';
const OUTPUT_PATH = 'data/generated/hijri-months.json';

const formatter = new Intl.DateTimeFormat('en-u-ca-islamic-umalqura', { timeZone: 'UTC', dateStyle: 'long' });

function readHijriField(epochDay: number, field: 'year' | 'day'): number {
  return Number(formatter.formatToParts(epochDay * MS_PER_DAY).find((part) => part.type === field)?.value);
}

/** The last entry is the day after the table's last month. */
function listMonthStartEpochDays(): number[] {
  const entryCount = (LAST_YEAR - FIRST_YEAR + 1) * 12 + 1;
  const epochDays: number[] = [];
  for (let epochDay = toEpochDay(SEARCH_START_DATE); epochDays.length < entryCount; epochDay += 1) {
    if (readHijriField(epochDay, 'year') >= FIRST_YEAR && readHijriField(epochDay, 'day') === 1) {
      epochDays.push(epochDay);
    }
  }
  return epochDays;
}

const table = { firstYear: FIRST_YEAR, monthStartEpochDays: listMonthStartEpochDays() };
writeFileSync(OUTPUT_PATH, `${JSON.stringify(table)}\n`);
