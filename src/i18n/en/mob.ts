export const mob = {} as const;
