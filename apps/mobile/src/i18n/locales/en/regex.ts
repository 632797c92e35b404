export const regex = {} as const;
