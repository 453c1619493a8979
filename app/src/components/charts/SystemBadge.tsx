import type { ChartSystem } from '@astrology/contract/chart';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS, SIZE, themedStyles } from '../../constants/theme';
import { AppText } from '../ui/AppText';

// prettier-ignore
const MARKS: Record<ChartSystem, string> = {
  bazi: '命', ziwei: '紫', qimen: '奇', liuren: '壬', liuyao: '爻', meihua: '梅', yarrow: '蓍', jinkou: '诀',
};

export function SystemBadge({ system }: { system: ChartSystem }): ReactElement {
  return (
    <View aria-hidden style={useStyles().badge}>
      <AppText serif size="title" tone="primary" allowFontScaling={false}>
        {MARKS[system]}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  badge: {
    width: SIZE.touch,
    height: SIZE.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: palette.primarySoft,
  },
}));
