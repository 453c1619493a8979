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
  actions: {
    chat: 'Chat',
    newChart: 'New chart',
    pickDate: 'Pick a date',
    multiSystem: 'Multi-system',
    compatibility: 'Compatibility',
    library: 'Library',
  },
  archiveSize_one: 'You and 1 other',
  archiveSize_other: 'You and {{count}} others',
  recent: 'Recent conversations',
  noConversations: 'Ask about yourself, someone close to you, or the year ahead.',
  firstQuestion: 'Ask your first question',
};
