import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/ui/AppText';
import { Icon } from '../components/ui/Icon';
import { Tappable } from '../components/ui/Tappable';
import { SIZE, SPACE, themedStyles } from '../constants/theme';
import { TAB_TABLE } from './tabs';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TAB_TABLE.map(({ name, label, icon }, index) => {
          const active = index === state.index;
          const open = (): void => {
            // The tab's stack listens for this, and returns to its first screen if it was already showing.
            navigation.emit({ type: 'tabPress', target: state.routes[index]?.key, canPreventDefault: true });
            navigation.navigate(name);
          };
          return (
            <Tappable key={name} role="tab" aria-selected={active} onPress={open} style={styles.tab}>
              <View collapsable={false} style={[styles.circle, active && styles.activeCircle]}>
                <Icon name={icon} tone={active ? 'onInk' : 'text'} />
              </View>
              <AppText size="caption" tone={active ? 'text' : 'muted'} maxFontSizeMultiplier={1.3}>
                {t(`tabs.${label}`)}
              </AppText>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    alignItems: 'center',
    backgroundColor: palette.card,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: palette.border,
  },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: SIZE.content },
  tab: { flex: 1, alignItems: 'center', paddingTop: SPACE.sm, paddingBottom: SPACE.xs },
  circle: {
    width: SIZE.touch,
    height: SIZE.touch,
    borderRadius: SIZE.touch / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  activeCircle: { backgroundColor: palette.ink },
}));
