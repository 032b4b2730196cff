export const miqat = {} as const;
