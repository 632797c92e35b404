export const lorebooks = {} as const;
