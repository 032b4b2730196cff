import { convertToHijri } from '@/lib/hijri/convert-to-hijri';
import { readReferenceCsv } from '@/tests/support/read-reference';

test('each of the 720 official month starts is the first day of its Hijri month', () => {
  const rows = readReferenceCsv('hijri-month-starts.csv');

  const hijriDates = rows.map((row) => convertToHijri(row.gregorian_date));

  expect(rows).toHaveLength(720);
  expect(hijriDates).toEqual(
    rows.map((row) => ({ year: Number(row.hijri_year), month: Number(row.hijri_month), day: 1 })),
  );
});
