export const home = {
  greeting: {
    morning: 'Good morning, {{name}}',
    afternoon: 'Good afternoon, {{name}}',
    evening: 'Good evening, {{name}}',
  },
  lunarDate: 'Lunar {{date}}',
  term_one: '{{now}} · {{next}} tomorrow',
  term_other: '{{now}} · {{next}} in {{count}} days',
  pillar: { year: 'Year\n{{name}}', month: 'Month\n{{name}}', day: 'Day\n{{name}}' },
};
