export const prohibitions = {} as const;
