import type { home as english } from '../en/home';

export const home: typeof english = {
  greeting: { morning: '{{name}}，早上好', afternoon: '{{name}}，下午好', evening: '{{name}}，晚上好' },
  lunarDate: '农历{{date}}',
  term_one: '{{now}} · 明天{{next}}',
  term_other: '{{now}} · 距{{next}}还有 {{count}} 天',
  pillar: { year: '年', month: '月', day: '日' },
  actions: {
    chat: '对话',
    newChart: '排盘',
    pickDate: '择日',
    multiSystem: '多术合参',
    compatibility: '合盘',
    library: '典籍',
  },
  archiveSize_one: '你和 1 位亲友',
  archiveSize_other: '你和 {{count}} 位亲友',
  recent: '最近的对话',
  noConversations: '可以问问自己、身边的人，或是来年的运势。',
  firstQuestion: '问第一个问题',
};
