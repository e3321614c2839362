export const tracks = {} as const;
