import { analyseChart } from '@astrology/engine/analysis';
import type { BaziChart } from '@astrology/engine/bazi';
import { PILLAR_POSITIONS, voidBranches, type Element } from '@astrology/engine/ganzhi';
import { ELEMENT_NAMES, baziTermName, signName } from '@astrology/guide/terms';
import type { ReactElement } from 'react';
import { AfterFirstFrame } from '../../layouts/AfterFirstFrame';
import { Section } from '../../layouts/Section';
import { Card } from '../../ui/Card';
import { ElementBars } from '../ElementBars';
import { FactList } from '../FactList';
import { useChartWords } from '../useChartWords';
import { BoundaryNotice } from './BoundaryNotice';
import { InteractionList } from './InteractionList';
import { PillarGrid } from './PillarGrid';

export function BaziBoard({ chart }: { chart: BaziChart }): ReactElement {
  const { t, label } = useChartWords();
  const { pillars, boundaries } = chart;
  const { dayMaster, strength, structure, useful, balance, interactions } = analyseChart(chart);
  const elements = (...some: Element[]): string => label(...some.map((element) => ELEMENT_NAMES[element]));
  return (
    <>
      {boundaries.map((boundary) => (
        <BoundaryNotice key={boundary.term ?? 'hour'} {...boundary} pillars={pillars} />
      ))}
      <PillarGrid
        placed={PILLAR_POSITIONS.map((place) => ({ place, pillar: pillars[place] }))}
        dayPillar={pillars.day}
      />
      <AfterFirstFrame>
        <Section title={t('bazi.analysis')}>
          <FactList
            facts={[
              [t('bazi.dayMaster'), label(signName(dayMaster))],
              [
                t('bazi.strength'),
                t(`bazi.closeness.${strength.closeness}`, {
                  verdict: t(`bazi.verdicts.${strength.verdict}`),
                }),
              ],
              [t('bazi.structure'), label(baziTermName(structure.god))],
              [
                t('bazi.useful'),
                t(`bazi.closeness.${useful.closeness}`, { verdict: elements(useful.element) }),
              ],
              [t('bazi.favourable'), elements(...useful.favourable)],
              [t('bazi.unfavourable'), elements(...useful.unfavourable)],
              [t('board.voidBranches'), label(...voidBranches(pillars.day).map(signName))],
            ]}
          />
          <Card>
            <ElementBars shares={balance} useful={useful.element} />
          </Card>
        </Section>
        <Section title={t('bazi.interactions')}>
          <InteractionList interactions={interactions} />
        </Section>
      </AfterFirstFrame>
    </>
  );
}
