import type { Citation } from '@astrology/contract/library';
import type { Bearing, ExplainedReason } from '@astrology/guide/dates';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SIZE, SPACE, type Tone } from '../../constants/theme';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { Tappable } from '../ui/Tappable';

const LOOKS: Record<Bearing, { name: IconName; tone: Tone }> = {
  rulesOut: { name: 'x-circle', tone: 'danger' },
  holdsBack: { name: 'minus-circle', tone: 'caution' },
  helps: { name: 'check-circle', tone: 'good' },
  cautions: { name: 'alert-triangle', tone: 'caution' },
  scoring: { name: 'hash', tone: 'muted' },
};

export const signed = (points: number): string =>
  points > 0 ? `+${points}` : String(points).replace('-', '−');

type OnCite = (citation: Citation) => void;

/** A reason with its source. One from the book opens its passage. */
export function ReasonRow({
  reason,
  onCite,
  scored,
}: {
  reason: ExplainedReason;
  onCite: OnCite;
  scored?: boolean;
}): ReactElement {
  const { text, source, citation, points, bearing } = reason;
  const content = (
    <>
      <Icon {...LOOKS[bearing]} size={18} />
      <View style={styles.texts}>
        <AppText size="small">{text}</AppText>
        <AppText size="caption" tone={citation ? 'primary' : 'muted'}>
          {source}
        </AppText>
      </View>
      {scored && points !== 0 && <AppText size="label">{signed(points)}</AppText>}
    </>
  );
  if (!citation) return <View style={styles.row}>{content}</View>;
  return (
    <Tappable role="link" onPress={() => onCite(citation)} style={[styles.row, styles.target]}>
      {content}
    </Tappable>
  );
}

/** All of a day's reasons under their headings, with the points that add up to its score. */
export function ReasonList({
  reasons,
  onCite,
}: {
  reasons: readonly ExplainedReason[];
  onCite: OnCite;
}): ReactElement {
  const { t } = useTranslation('calendar');
  return (
    <>
      {reasons.map((reason, index) => (
        <Fragment key={index}>
          {reason.bearing !== reasons[index - 1]?.bearing && (
            <AppText role="heading" size="heading">
              {t(`bearing.${reason.bearing}`)}
            </AppText>
          )}
          <ReasonRow scored reason={reason} onCite={onCite} />
        </Fragment>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.sm },
  target: { minHeight: SIZE.touch },
  texts: { flex: 1 },
});
