import type { Person } from '@astrology/contract/person';
import { isYellowPath, type AlmanacDay } from '@astrology/engine/almanac';
import { castBazi } from '@astrology/engine/bazi';
import { animalOf, branchOf, shiftBranch } from '@astrology/engine/ganzhi';
import { mansionName, pathGodName, spiritName } from '@astrology/guide/dates';
import { ANIMAL_NAMES, labelOf } from '@astrology/guide/terms';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '../../../components/layouts/Row';
import { Section } from '../../../components/layouts/Section';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { useLanguage } from '../../../helpers/i18n';

export function AlmanacFacts({ day, people }: { day: AlmanacDay; people: readonly Person[] }): ReactElement {
  const { t } = useTranslation('calendar');
  const language = useLanguage();
  const opposite = shiftBranch(branchOf(day.pillar), 6);
  const clashed = people.filter((person) => branchOf(castBazi(person).pillars.year) === opposite);
  const god = labelOf(pathGodName(day.pathGod), language);
  const facts = [
    ['officer', labelOf(spiritName(day.officer), language)],
    ['pathGod', t(isYellowPath(day.pathGod) ? 'day.yellowPath' : 'day.blackPath', { god })],
    ['mansion', labelOf(mansionName(day.mansion), language)],
    ['clash', labelOf(ANIMAL_NAMES[animalOf(opposite)], language)],
    ['clashedPeople', clashed.map(({ name }) => name).join(t('separator'))],
  ] as const;
  return (
    <Section title={t('day.almanac')}>
      <Card>
        {facts
          .filter(([, value]) => value)
          .map(([fact, value]) => (
            <Row key={fact}>
              <AppText size="small" tone="muted">
                {t(`day.${fact}`)}
              </AppText>
              <AppText size="label" style={styles.value}>
                {value}
              </AppText>
            </Row>
          ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ value: { flex: 1, textAlign: 'right' } });
