import type { PeriodFactorKind } from '@astrology/engine/analysis';
import type { PillarPosition } from '@astrology/engine/ganzhi';
import type { Line } from '../line';

export const WORTHS = {
  helps: ['which your chart welcomes', '是你所喜的'],
  harms: ['which puts a strain on your chart', '对你是负担'],
  idle: ['which matters little to your chart', '对你影响不大'],
} satisfies Record<string, Line>;

export const PILLAR_REASONS = {
  single: [
    'The {pillar} {unit} acts on you^ as {god} and is {stem} through and through, {stemWorth}.',
    '{pillar}{unit}对你是{god}，上下都属{stem}，{stemWorth}。',
  ],
  agreed: [
    'The {pillar} {unit} acts on you^ as {god} and brings {stem} with {branch}, a pairing {stemWorth}.',
    '{pillar}{unit}对你是{god}，带来{stem}和{branch}，这两样{stemWorth}。',
  ],
  split: [
    'The {pillar} {unit} acts on you^ as {god}, and brings both {stem}, {stemWorth}, and {branch}, {branchWorth}.',
    '{pillar}{unit}对你是{god}，天干的{stem}{stemWorth}，地支的{branch}{branchWorth}。',
  ],
} satisfies Record<string, Line>;

export const FACTORS: Record<Exclude<PeriodFactorKind, 'stem' | 'branch'>, Line> = {
  capped: [
    'The helpful {own} sits under a stem that holds it down, so only about half of its help arrives.',
    '有利的{own}被天干压着，助力只到一半。',
  ],
  footless: [
    'The helpful {own} stands on a branch that will not carry it, so it promises more than it delivers.',
    '有利的{own}坐在克它的地支上，看着好，落到实处的不多。',
  ],
  climate: [
    'During {when}, {own} also brings the {element} that the season of your birth left you^ short of.',
    '{own}还带来了{element}，正好调和你命局的寒燥。',
  ],
  clash: [
    'During {when}, {own} clashes with your {met}, which tends to stir up {sphere}.',
    '{own}冲你的{met}，{sphere}容易有变动。',
  ],
  'double-clash': [
    '{when} opposes the pillar of your {met} in both stem and branch, a sign of real change in {sphere}.',
    '{pillar}与你{met}所在的一柱天克地冲，{sphere}的变动会比较明显。',
  ],
  'stem-tied': [
    'During {when}, {own} pairs with your {met}, so attention gets tied up in {sphere}.',
    '{own}合住你的{met}，心思容易被{sphere}牵住。',
  ],
  'branch-tied': [
    'During {when}, {own} combines with your {met}, drawing you^ closer into {sphere}.',
    '{own}与你的{met}相合，和{sphere}的牵连会更紧。',
  ],
  'completes-trio': [
    'During {when}, {own} also completes a trio of branches with yours, which makes {element} much stronger than usual.',
    '{own}还和你的地支会合成局，{element}的力量比平时大得多。',
  ],
};

/** The part of life that each pillar stands for. */
export const SPHERES: Record<PillarPosition | 'decade', Line> = {
  year: ['the wider family and your surroundings', '家族和外部环境'],
  month: ['work and daily routine', '工作和日常安排'],
  day: ['home and close relationships', '家里和亲密关系'],
  hour: ['long-term plans', '长远的打算'],
  decade: ['the direction of the whole decade', '这十年的大方向'],
};
