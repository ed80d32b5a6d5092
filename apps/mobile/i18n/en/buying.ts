export const buying = {
  unit: { kg: 'kg', piece: 'pieces' },
  perUnit: { kg: '/ kg', piece: 'each' },
} as const;
