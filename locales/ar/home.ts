export const home = {
  shortcuts: { qibla: 'القبلة', tasbih: 'المسبحة', prohibitions: 'المحظورات' },
} as const;
