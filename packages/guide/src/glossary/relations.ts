import type { InteractionKind, LifeStage } from '@astrology/engine/bazi';
import type { Line } from '../content/line';

export const INTERACTION_DEFINITIONS: Record<InteractionKind, Line> = {
  天干五合: [
    'An attraction between two stems five places apart, which ties both up and now and then turns them into another element.',
    '相隔五位的两个天干互相吸引，多半彼此牵绊，条件具足时才化成另一种五行。',
  ],
  天干相冲: [
    'Two stems from opposite directions meeting, read as a tension that shows openly.',
    '方位相对的两个天干相遇，表示摆在明面上的矛盾。',
  ],
  三会: [
    'The three branches of one season together, which makes that season’s element very strong.',
    '同一季节的三个地支聚齐，使这一季的五行格外有力。',
  ],
  三合: [
    'The branches of an element’s birth, peak and store together, all pulling toward that element.',
    '某个五行的长生、帝旺、墓库三支聚齐，合力归向这个五行。',
  ],
  半合: [
    'Two branches of a frame, its peak among them, which lean toward the frame’s element.',
    '三合局中含帝旺的两支相见，力量偏向该局的五行，但不如三合完整。',
  ],
  六合: [
    'One of six pairs of branches that hold on to each other, read as closeness and sometimes as being tied down.',
    '六对互相吸引的地支，表示亲近，有时也表示牵绊。',
  ],
  六冲: [
    'Two opposite branches meeting, read as movement and change, which helps or hurts according to what it dislodges.',
    '位置相对的两个地支相遇，表示变动，是好是坏要看冲动了什么。',
  ],
  相刑: [
    'A chafing between certain branches, read as friction that keeps recurring; nobody is being punished.',
    '某些地支之间的互相磨擦，表示反复出现的别扭，与刑罚无关。',
  ],
  六害: [
    'A pair of branches in which each spoils the other’s combination, read as small misunderstandings and given little weight.',
    '互相破坏对方六合的一对地支，表示小的误会和隔阂，分量不重。',
  ],
};

export const STAGE_DEFINITIONS: Record<LifeStage, Line> = {
  长生: [
    'The first of an element’s twelve stages, when it is newly born and full of promise.',
    '十二长生的第一步，五行之气初生，充满生机。',
  ],
  沐浴: [
    'The second of an element’s twelve stages, when it is tender, exposed and changeable.',
    '十二长生的第二步，气还稚嫩，容易变动。',
  ],
  冠带: [
    'The third of an element’s twelve stages, when it comes of age.',
    '十二长生的第三步，气渐成形，如人初成年。',
  ],
  临官: [
    'The fourth of an element’s twelve stages, when it is fully able and takes up its work.',
    '十二长生的第四步，气已壮实，可以任事，也叫禄。',
  ],
  帝旺: [
    'The fifth of an element’s twelve stages, its height, after which it can only ease.',
    '十二长生的第五步，气到顶点，盛极将转。',
  ],
  衰: [
    'The sixth of an element’s twelve stages, when force gives way to experience.',
    '十二长生的第六步，气势开始回落，转为老成。',
  ],
  病: [
    'The seventh of an element’s twelve stages, when it slackens; it says nothing about health.',
    '十二长生的第七步，指气势松缓，与健康无关。',
  ],
  死: [
    'The eighth of an element’s twelve stages, when it comes to rest; it says nothing about lifespan.',
    '十二长生的第八步，指气归于静止，与寿命无关。',
  ],
  墓: [
    'The ninth of an element’s twelve stages, when it is gathered in and kept.',
    '十二长生的第九步，指气被收藏起来，也叫库。',
  ],
  绝: [
    'The tenth of an element’s twelve stages, the gap between one cycle and the next.',
    '十二长生的第十步，旧气已尽，新气未起。',
  ],
  胎: [
    'The eleventh of an element’s twelve stages, when a new cycle first stirs.',
    '十二长生的第十一步，新的一轮刚刚萌动。',
  ],
  养: [
    'The last of an element’s twelve stages, when it grows unseen before its birth.',
    '十二长生的最后一步，气在暗中滋养，等待出生。',
  ],
};
