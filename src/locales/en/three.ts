export const three = {} as const;
