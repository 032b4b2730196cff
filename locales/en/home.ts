export const home = {
  shortcuts: { qibla: 'Qibla', tasbih: 'Tasbih', prohibitions: 'Prohibitions' },
} as const;
