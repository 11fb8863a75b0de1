export const takings = {} as const;
