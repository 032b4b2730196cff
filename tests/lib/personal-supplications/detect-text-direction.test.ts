import { detectTextDirection } from '@/lib/personal-supplications/detect-text-direction';

test.each([
  ['اللهم اغفر لـ Adam', 'ltr', 'rtl'],
  ['1. «شفاء»', 'ltr', 'rtl'],
  ['ٹھیک', 'ltr', 'rtl'],
  ['Mercy for أمي', 'rtl', 'ltr'],
  ['Şifa', 'rtl', 'ltr'],
  ['রহমত', 'rtl', 'ltr'],
  ['🤲 12', 'rtl', 'rtl'],
  ['', 'ltr', 'ltr'],
])('"%s" with the default %s runs %s', (text, defaultDirection, expectedDirection) => {
  expect(detectTextDirection(text, defaultDirection)).toBe(expectedDirection);
});
