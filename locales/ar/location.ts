export const location = {
  name: {
    current: 'الموقع الحالي',
    last: 'آخر موقع',
    none: 'حدّد موقعك',
  },
} as const;
