export const buying = {} as const;
