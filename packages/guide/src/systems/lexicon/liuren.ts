import type { LiurenMethod, TransmissionStage } from '@astrology/engine/liuren';
import { lexicon } from './term';

// prettier-ignore
export const liurenTerm = lexicon<LiurenMethod | TransmissionStage>({
  初传: ['First transmission', 'how the matter starts', '事情的发端'],
  中传: ['Middle transmission', 'the course that the matter takes', '事情的经过'],
  末传: ['Last transmission', 'how the matter ends', '事情的归宿'],
  贼克: ['Direct Conflict', 'one clear tension sets things going', '矛盾单一，起因明确'],
  比用: ['Likeness', 'of several pulls, the nearest matters most', '头绪不止一个，宜取亲近者'],
  涉害: ['Wading', 'the way leads through several difficulties', '须历经周折'],
  遥克: ['Distant Conflict', 'the push comes from afar and lands lightly', '事从远处来，力道不重'],
  昴星: ['Pleiades', 'nothing gives a clear lead, so watchfulness serves', '端倪不明，宜静观'],
  别责: ['Borrowing', 'something is missing and must come from elsewhere', '条件不全，须借外力'],
  八专: ['Shared Seat', 'the two sides are hard to tell apart', '彼此不分，界限模糊'],
  伏吟: ['Still Plate', 'things stay where they are for now', '伏而不动，暂守原状'],
  返吟: ['Opposed Plate', 'things swing back and forth', '来回反复'],
});
