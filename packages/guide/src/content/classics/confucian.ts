import { classicIdea } from './idea';

export const CONFUCIAN = {
  aftermath: classicIdea(
    ['lun-yu', '季氏篇', '忿思难'],
    ['book 16', '季氏'],
    [
      'When anger rises, think ahead to the mess that it will leave.',
      '火气上来的时候，先想一想事后要收拾的局面。',
    ],
  ),
  harmony: classicIdea(
    ['lun-yu', '子路篇', '君子和而不同'],
    ['book 13', '子路'],
    [
      'Getting on with people and agreeing with them are different things, and a grown person can do the first without the second.',
      '和睦与附和是两回事，成熟的人可以相处得好，同时保留不同意见。',
    ],
  ),
  neighbours: classicIdea(
    ['lun-yu', '里仁篇', '德不孤，必有邻'],
    ['book 4', '里仁'],
    [
      'Someone who lives by what they value does not stay alone, because like-minded people settle nearby.',
      '认真照自己的信念生活的人不会一直孤单，同路人自会靠过来。',
    ],
  ),
  overshoot: classicIdea(
    ['lun-yu', '先进篇', '过犹不及'],
    ['book 11', '先进'],
    [
      'Going too far misses the mark just as surely as falling short.',
      '做过了头和做得不够，同样是没做到点上。',
    ],
  ),
  haste: classicIdea(
    ['lun-yu', '子路篇', '欲速则不达'],
    ['book 13', '子路'],
    [
      'Hurry keeps a person from arriving, and an eye on small gains leaves the large thing undone.',
      '一味求快反而到不了，盯着小利就做不成大事。',
    ],
  ),
  ownLine: classicIdea(
    ['lun-yu', '雍也篇', '今女画'],
    ['book 6', '雍也'],
    [
      'A person who truly lacks strength gives out halfway, while one who never sets off has only drawn a line on the ground.',
      '真没力气的人是走到半路才停的，还没出发就说不行，只是自己画了条线。',
    ],
  ),
  basket: classicIdea(
    ['lun-yu', '子罕篇', '虽覆一篑'],
    ['book 9', '子罕'],
    [
      'One basket of earth tipped on level ground is already progress, and tipping it is up to the one who carries it.',
      '平地上哪怕只倒下一筐土，也是在前进，而倒不倒全在自己。',
    ],
  ),
  bygones: classicIdea(
    ['lun-yu', '微子篇', '往者不可谏，来者犹可追'],
    ['book 18', '微子'],
    [
      'What has gone cannot be argued with, but what is coming can still be caught up with.',
      '过去的事已经劝不回来，往后的事却还赶得上。',
    ],
  ),
  candour: classicIdea(
    ['lun-yu', '泰伯篇', '直而无礼则绞'],
    ['book 8', '泰伯'],
    ['Frankness without courtesy tightens round people like a rope.', '直率若少了礼数，就会像绳子一样勒人。'],
  ),
  study: classicIdea(
    ['lun-yu', '为政篇', '学而不思则罔'],
    ['book 2', '为政'],
    [
      'Study without thought leaves a person muddled, and thought without study leaves them on unsafe ground.',
      '只学不想会糊涂，只想不学又会悬在半空。',
    ],
  ),
  friends: classicIdea(
    ['lun-yu', '颜渊篇', '以友辅仁'],
    ['book 12', '颜渊'],
    [
      'Shared interests bring friends together, and it is friends who then help a person become better.',
      '人因共同的志趣结交朋友，又靠朋友成为更好的人。',
    ],
  ),
  restraint: classicIdea(
    ['lun-yu', '里仁篇', '以约失之者鲜矣'],
    ['book 4', '里仁'],
    ['Few people go wrong by keeping themselves within limits.', '懂得约束自己的人，很少因此出错。'],
  ),
  deedFirst: classicIdea(
    ['lun-yu', '为政篇', '先行其言'],
    ['book 2', '为政'],
    ['Do the thing first, and let the words follow it.', '先把事做出来，话放在后面说。'],
  ),
  certainty: classicIdea(
    ['lun-yu', '子罕篇', '毋意'],
    ['book 9', '子罕'],
    [
      'Confucius kept clear of four habits, which were guessing, insisting, digging in and putting himself at the centre.',
      '孔子戒掉了四个毛病：凭空猜测、把话说死、固执不变、只想着自己。',
    ],
  ),
  parents: classicIdea(
    ['lun-yu', '里仁篇', '事父母几谏'],
    ['book 4', '里仁'],
    [
      'Disagree with parents gently, and if they do not come round, keep the respect anyway.',
      '对父母有意见要委婉地说，说不通，敬意也不减。',
    ],
  ),
  twoPupils: classicIdea(
    ['lun-yu', '先进篇', '求也退，故进之'],
    ['book 11', '先进'],
    [
      'Asked the same question by two pupils, Confucius urged the timid one on and held the bold one back.',
      '两个学生问同一个问题，孔子推了胆小的一把，却拉住了冒进的那个。',
    ],
  ),
  standing: classicIdea(
    ['lun-yu', '里仁篇', '不患无位'],
    ['book 4', '里仁'],
    [
      'Worry less about having no position than about what would let a person stand in it.',
      '与其愁没有位置，不如愁自己凭什么站得住。',
    ],
  ),
  trustFirst: classicIdea(
    ['lun-yu', '子张篇', '信而后谏'],
    ['book 19', '子张'],
    [
      'Win a superior’s trust before correcting them, or the correction will be heard as an attack.',
      '先取得信任再提意见，否则好意也会被当成诋毁。',
    ],
  ),
  delight: classicIdea(
    ['lun-yu', '雍也篇', '知之者不如好之者'],
    ['book 6', '雍也'],
    [
      'Knowing a thing is less than loving it, and loving it is less than delighting in it.',
      '懂一件事不如喜欢它，喜欢它又不如乐在其中。',
    ],
  ),
  leaveUndone: classicIdea(
    ['meng-zi', '离娄章句下 · 第八节', '人有不为也，而后可以有为'],
    ['book 4B', '离娄下'],
    [
      'Only someone who has things they will not do is free to do something that matters.',
      '人得先有不做的事，才腾得出手做成要紧的事。',
    ],
  ),
  seedlings: classicIdea(
    ['meng-zi', '公孙丑章句上 · 第二节', '助之长者'],
    ['book 2A', '公孙丑上'],
    [
      'A farmer who tugged his seedlings to help them grow went home tired and left a withered field.',
      '有人嫌禾苗长得慢就往上拔，累了一天，苗却全枯了。',
    ],
  ),
  hollows: classicIdea(
    ['meng-zi', '离娄章句下 · 第十八节', '盈科而后进'],
    ['book 4B', '离娄下'],
    [
      'Water from a true spring fills each hollow before it moves on, and that is how it reaches the sea.',
      '有源头的水，总是填满一个坑再往前流，最后照样到海。',
    ],
  ),
  path: classicIdea(
    ['meng-zi', '尽心章句下 · 第二十一节', '山径之蹊'],
    ['book 7B', '尽心下'],
    [
      'A hill track becomes a road by being walked, and grows over soon after the walking stops.',
      '山间小道常走就成了路，一阵子不走又会被草堵上。',
    ],
  ),
  carving: classicIdea(
    ['xun-zi', '劝学', '锲而不舍'],
    ['chapter 1', '劝学'],
    [
      'Someone who keeps stopping cannot cut rotten wood, while someone who keeps going can carve stone.',
      '刻几下就停，朽木也断不了；一直刻下去，金石也能成器。',
    ],
  ),
  borrowing: classicIdea(
    ['xun-zi', '劝学', '善假于物'],
    ['chapter 1', '劝学'],
    [
      'People who cross great rivers are not better swimmers than the rest, only readier to use a boat.',
      '能渡过大江的人未必水性好，只是懂得借船。',
    ],
  ),
  shortRoad: classicIdea(
    ['xun-zi', '修身', '道虽迩，不行不至'],
    ['chapter 2', '修身'],
    ['However short the road, it still has to be walked before anyone arrives.', '路再近，不走也到不了。'],
  ),
  ownPlace: classicIdea(
    ['zhong-yong', '第十四章', '素其位而行'],
    ['chapter 14', '第十四章'],
    [
      'A wise person acts from the place where they actually are, and can be at home in any of them.',
      '明白人就着眼下的处境做该做的事，所以到哪一步都能自在。',
    ],
  ),
  nearEnd: classicIdea(
    ['zhong-yong', '第十五章', '行远必自迩'],
    ['chapter 15', '第十五章'],
    [
      'A long journey has to start from somewhere near, and a climb from somewhere low.',
      '走远路总得从近处起步，登高山总得从低处开始。',
    ],
  ),
};
