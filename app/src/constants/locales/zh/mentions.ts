import type { mentions as english } from '../en/mentions';

export const mentions: typeof english = {
  chips: '这条消息提到的人',
  chip: '{{name}} · {{kin}}',
  pickerTitle: '想问谁的事？',
  which: {
    chip: '“{{words}}”是哪位？',
    title: '你说的“{{words}}”是哪一位？',
    holds: '选好之后，这段对话里就不再问了。',
    all: '都看看',
    none: '是别人',
  },
  offer: {
    chip: '添加“{{words}}”',
    title: '把“{{words}}”加入档案？',
    why: '填上出生信息，就能把对方的命盘和你的放在一起看。写好的消息会为你留着。',
    add: '添加此人',
    skip: '不添加，直接发送',
  },
};
