export const moon = {
  title: 'Moon phases',
  showInWeek: 'Show in the week',
  method: 'Method',
  methods: { exact: 'Exact', average: 'Average cycle' },
  methodHints: {
    exact: 'Follows the moon’s real orbit, with times in your time zone.',
    average: 'Assumes an even cycle of 29.53 days, so a date can be one day off.',
  },
  exportedTime: 'At {{time}} ({{timeZone}})',
} as const;
