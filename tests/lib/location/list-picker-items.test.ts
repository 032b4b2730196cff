import { CITIES, REGIONS } from '@/lib/location/cities';
import { listPickerItems } from '@/lib/location/list-picker-items';

test.each(['', '  '])('the blank query %j lists every region and city', (query) => {
  expect(listPickerItems(query)).toHaveLength(REGIONS.length + CITIES.length);
});

test('every city is under the heading of its region', () => {
  const items = listPickerItems('');

  const misplacedItems = items.filter((item, index) => {
    const heading = items.slice(0, index).findLast(({ type }) => type === 'region');
    return item.type === 'city' && item.city.region !== heading.region.id;
  });

  expect(misplacedItems).toEqual([]);
});

test('search results form one group and name their areas', () => {
  expect(listPickerItems('riyadh')).toMatchObject([
    { city: { id: 'riyadh' }, showsArea: true, isFirstInGroup: true, isLastInGroup: false },
    { city: { id: 'riyadh-al-khabra' }, showsArea: true, isFirstInGroup: false, isLastInGroup: true },
  ]);
});
