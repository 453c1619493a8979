export const mentions = {
  chips: 'People in this message',
  chip: '{{name}} · {{kin}}',
  pickerTitle: 'Who is this about?',
  which: {
    chip: 'Who is “{{words}}”?',
    title: 'Who do you mean by “{{words}}”?',
    holds: 'The guide will remember your answer for this conversation.',
    all: 'All of them',
    none: 'Someone else',
  },
  offer: {
    chip: 'Add “{{words}}”',
    title: 'Add “{{words}}” to your archive?',
    why: 'With their birth details the guide can read their chart beside yours. Your message will be waiting when you come back.',
    add: 'Add this person',
    skip: 'Send without them',
  },
};
