import type { Bilingual } from '@astrology/contract/primitives';
import type { Referral } from '@astrology/contract/turn';

export const REFERRAL_LINES: Record<Exclude<Referral, 'crisis'>, Bilingual> = {
  medical: {
    en: 'A chart can’t answer questions about health, treatment or length of life. Please take this to a doctor or another qualified professional, and call emergency services if it is urgent.',
    zh: '健康、治疗和寿命的问题，命盘回答不了。请咨询医生等专业人士；情况紧急时，请立即拨打急救电话。',
  },
  legal: {
    en: 'A chart can’t tell you where you stand in law or how a case will end. Please talk to a lawyer or another qualified professional before you act.',
    zh: '法律上该怎么做、结果会怎样，命盘判断不了。行动之前，请先咨询律师等专业人士。',
  },
  financial: {
    en: 'A chart is no basis for investing, borrowing or betting. Please talk to a licensed financial adviser or another qualified professional before you commit money.',
    zh: '投资、借贷和博彩都不能以命盘为依据。动用钱财之前，请先咨询持牌理财顾问等专业人士。',
  },
};

export const CRISIS_HELP: Bilingual<{ title: string; body: string }> = {
  en: {
    title: 'You don’t have to face this alone',
    body: 'Safety matters more than any reading, and nothing in a chart says that anyone has to suffer or be hurt. If you or someone else is in danger, is injured or has taken something, call your local emergency number now. Otherwise, please call a help line, or tell someone you trust and ask them to stay with you. If you can, move away from anything that could cause harm. The lines are also for people who are worried about someone else.',
  },
  zh: {
    title: '你不必一个人扛着',
    body: '平安比任何解读都重要，没有哪张命盘注定谁该受苦、受伤。如果你或身边的人正有危险、已经受伤或服下了什么，请马上拨打当地的急救或报警电话（中国大陆为 120、110）。如果暂时安全，请打一通求助热线，或者告诉一个信得过的人，请对方陪着你，并尽量远离可能造成伤害的东西和地方。为别人担心时，也可以打这些电话。',
  },
};

export interface HelpLine {
  region: Bilingual;
  name: Bilingual;
  phone: string;
}

// prettier-ignore
export const HELP_LINES: readonly HelpLine[] = [
  { region: { en: 'United States and Canada', zh: '美国、加拿大' }, name: { en: '988 suicide and crisis line', zh: '988 危机援助热线' }, phone: '988' },
  { region: { en: 'United Kingdom and Ireland', zh: '英国、爱尔兰' }, name: { en: 'Samaritans', zh: '撒玛利亚会' }, phone: '116 123' },
  { region: { en: 'Australia', zh: '澳大利亚' }, name: { en: 'Lifeline', zh: '生命热线' }, phone: '13 11 14' },
  { region: { en: 'Mainland China', zh: '中国大陆' }, name: { en: 'Psychological support line', zh: '全国心理援助热线' }, phone: '12356' },
  { region: { en: 'Hong Kong', zh: '香港' }, name: { en: 'The Samaritans', zh: '撒玛利亚会' }, phone: '2896 0000' },
  { region: { en: 'Taiwan', zh: '台湾' }, name: { en: 'Peace of mind line', zh: '安心专线' }, phone: '1925' },
  { region: { en: 'Singapore', zh: '新加坡' }, name: { en: 'Samaritans of Singapore', zh: '新加坡援人协会' }, phone: '1767' },
  { region: { en: 'United States', zh: '美国' }, name: { en: 'Domestic Violence Hotline', zh: '家庭暴力求助热线' }, phone: '1 800 799 7233' },
  { region: { en: 'England', zh: '英格兰' }, name: { en: 'Domestic Abuse Helpline', zh: '家庭暴力求助热线' }, phone: '0808 2000 247' },
  { region: { en: 'Mainland China', zh: '中国大陆' }, name: { en: 'Women’s rights and abuse line', zh: '妇女维权热线' }, phone: '12338' },
];

/** Lists help lines for the countries not named above. */
export const HELP_DIRECTORY_URL = 'https://findahelpline.com';
