import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, useAppTheme } from '../../constants/theme';
import { ActionButton, type Action } from './ActionButton';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const ICONS = {
  primary: 'info',
  good: 'check-circle',
  caution: 'alert-triangle',
  danger: 'alert-circle',
} as const;

interface CalloutProps {
  text: string;
  tone?: keyof typeof ICONS;
  icon?: IconName;
  action?: Action;
}

/** A note, warning or failure in the flow of a screen. */
export function Callout({ text, tone = 'primary', icon, action }: CalloutProps): ReactElement {
  const { palette } = useAppTheme();
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.callout, { backgroundColor: palette[`${tone}Soft`] }]}
    >
      <Icon name={icon ?? ICONS[tone]} tone={tone} />
      <AppText size="small" style={styles.text}>
        {text}
      </AppText>
      {action && <ActionButton kind="plain" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  callout: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACE.md,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.control,
  },
  text: { flex: 1, minWidth: '55%', paddingVertical: SPACE.md },
});
