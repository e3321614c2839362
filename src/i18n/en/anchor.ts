export const anchor = {} as const;
