import { PALACE_RING, PALACE_TRIGRAMS } from '@astrology/engine/divination';
import { MOUNTAINS, MOUNTAIN_DEGREES, bearingOfMountain, mountainAt } from '@astrology/engine/fengshui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Polygon, Text } from 'react-native-svg';
import { useAppTheme } from '../../../constants/theme';

const WIDTH = 260;
const RADII = { rim: 116, mountains: 100, inner: 84, trigrams: 66 };

/** A luopan's ring of 24 mountains. It turns so that the bearing is under the pointer at the top. */
export function MountainDial({
  label,
  degrees,
}: {
  label: string;
  degrees: number | undefined;
}): ReactElement {
  const { palette, serifFamily } = useAppTheme();
  const facing = degrees === undefined ? null : mountainAt(degrees);
  const glyph = (character: string, radius: number, fill: string): ReactElement => (
    <Text y={6 - radius} textAnchor="middle" fontSize={16} fontFamily={serifFamily} fill={fill}>
      {character}
    </Text>
  );
  return (
    <View accessible role="img" aria-label={label} style={styles.dial}>
      <Svg width={WIDTH} height={WIDTH} viewBox={`${-WIDTH / 2} ${-WIDTH / 2} ${WIDTH} ${WIDTH}`}>
        <Circle r={RADII.rim} fill={palette.primarySoft} stroke={palette.accent} />
        <Circle r={RADII.inner} fill={palette.card} stroke={palette.border} />
        <G transform={`rotate(${-(degrees ?? 0)})`}>
          {MOUNTAINS.map((mountain) => (
            <G key={mountain} transform={`rotate(${bearingOfMountain(mountain)})`}>
              <Line
                y1={-RADII.inner}
                y2={-RADII.rim}
                stroke={palette.border}
                transform={`rotate(${MOUNTAIN_DEGREES / 2})`}
              />
              {mountain === facing && <Circle cy={-RADII.mountains} r={12} fill={palette.primary} />}
              {glyph(mountain, RADII.mountains, mountain === facing ? palette.onPrimary : palette.text)}
            </G>
          ))}
          {PALACE_RING.map((palace, index) => (
            <G key={palace} transform={`rotate(${45 * index})`}>
              {glyph(PALACE_TRIGRAMS[palace], RADII.trigrams, palette.muted)}
            </G>
          ))}
          <Polygon points="0,-46 7,0 -7,0" fill={palette.danger} />
          <Polygon points="0,46 7,0 -7,0" fill={palette.outline} />
        </G>
        <Polygon points="0,-115 8,-129 -8,-129" fill={palette.primary} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ dial: { alignSelf: 'center' } });
