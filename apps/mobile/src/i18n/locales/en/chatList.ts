export const chatList = {} as const;
