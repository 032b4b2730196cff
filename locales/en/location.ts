export const location = {
  name: {
    current: 'Current location',
    last: 'Last location',
    none: 'Set location',
  },
} as const;
