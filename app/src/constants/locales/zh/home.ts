import type { home as english } from '../en/home';

export const home: typeof english = {
  greeting: { morning: '{{name}}，早上好', afternoon: '{{name}}，下午好', evening: '{{name}}，晚上好' },
  lunarDate: '农历{{date}}',
  term_one: '{{now}} · 明天{{next}}',
  term_other: '{{now}} · 距{{next}}还有 {{count}} 天',
  pillar: { year: '年', month: '月', day: '日' },
};
