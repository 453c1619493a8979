import { LUOSHU_NUMBERS } from '@astrology/engine/divination';
import { castQimen } from '@astrology/engine/qimen';
import { boardSuite, momentOf, type MomentInput } from '../boards';

export default boardSuite('qimen.json', (input: MomentInput) => {
  const board = castQimen(momentOf(input));
  const palaces = LUOSHU_NUMBERS.map((number) => board.palaces.find((palace) => palace.number === number));
  return {
    ...board,
    xunHead: board.leader.pillar,
    xunStem: board.leader.stem,
    chiefStar: board.chiefStar.name,
    chiefStarPalace: board.chiefStar.palace,
    chiefDoor: board.chiefDoor.name,
    chiefDoorPalace: board.chiefDoor.palace,
    earth: palaces.map((palace) => palace?.earth ?? board.centreStem),
    heaven: palaces.map((palace) => palace?.heaven ?? null),
    stars: palaces.map((palace) => palace?.star ?? null),
    doors: palaces.map((palace) => palace?.door ?? null),
    gods: palaces.map((palace) => palace?.god ?? null),
    qinPalace: board.palaces.find(({ rider }) => rider)?.number,
    void: board.voids.join(''),
  };
});
