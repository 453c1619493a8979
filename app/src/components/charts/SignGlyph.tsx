import { elementOf, isStem, type Sign } from '@astrology/engine/ganzhi';
import { ELEMENT_NAMES, signName } from '@astrology/guide/terms';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { TypeSize } from '../../constants/theme';
import { useLanguage } from '../../helpers/i18n';
import { AppText } from '../ui/AppText';

/** A stem or branch in its element's colour. The caption names the element, so colour is never the only cue. */
export function SignGlyph({ sign, size = 'display' }: { sign: Sign; size?: TypeSize }): ReactElement {
  const element = elementOf(sign);
  const { en, zh } = ELEMENT_NAMES[element];
  const caption = { zh, en: isStem(sign) ? signName(sign).en : `${signName(sign).en}\n${en}` };
  return (
    <View>
      <AppText serif centered size={size} tone={element}>
        {sign}
      </AppText>
      <AppText centered size="caption" tone={element}>
        {caption[useLanguage()]}
      </AppText>
    </View>
  );
}
