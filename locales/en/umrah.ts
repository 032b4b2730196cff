export const umrah = {} as const;
