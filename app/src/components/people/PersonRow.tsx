import type { Person } from '@astrology/contract/person';
import { castBazi } from '@astrology/engine/bazi';
import { ageOn } from '@astrology/engine/civil';
import { animalOf, branchOf, elementOf, stemOf } from '@astrology/engine/ganzhi';
import { kinLabel } from '@astrology/guide/mentions';
import { ANIMAL_NAMES, ELEMENT_NAMES, signName } from '@astrology/guide/terms';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADIUS, SIZE, themedStyles } from '../../constants/theme';
import { localToday } from '../../helpers/dates';
import { useLanguage } from '../../helpers/i18n';
import { AppText } from '../ui/AppText';
import { ListRow } from '../ui/ListRow';

interface PersonRowProps {
  person: Person;
  self: Person | undefined;
  trailing?: ReactNode;
  onPress?: () => void;
}

/** A person with their day master, kin label, age and zodiac animal. */
export function PersonRow({ person, self, ...row }: PersonRowProps): ReactElement {
  const styles = useStyles();
  const language = useLanguage();
  const { t } = useTranslation('people');
  const { pillars } = castBazi(person);
  const dayMaster = stemOf(pillars.day);
  const detail = t('summary', {
    kin: kinLabel(person, self)[language],
    age: ageOn(person.birthDate, localToday()),
    animal: ANIMAL_NAMES[animalOf(branchOf(pillars.year))][language],
    stem: signName(dayMaster)[language],
    element: ELEMENT_NAMES[elementOf(dayMaster)][language],
  });
  const badge = (
    <View aria-hidden style={styles.badge}>
      <AppText serif size="title" tone={elementOf(dayMaster)} allowFontScaling={false}>
        {dayMaster}
      </AppText>
    </View>
  );
  return <ListRow {...row} leading={badge} title={person.name} detail={detail} />;
}

const useStyles = themedStyles((palette) => ({
  badge: {
    width: SIZE.touch,
    height: SIZE.touch,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.ground,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
