export const personalSupplications = {} as const;
