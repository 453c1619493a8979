import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { SIZE, SPACE, themedStyles } from '../../constants/theme';
import type { ChoiceProps } from '../form/choice';
import { AppText } from './AppText';
import { Tappable } from './Tappable';

/** Underlined tabs, for filters and for the panes of one screen. */
export function TextTabs<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scroller}>
      <View role="tablist" aria-label={label} style={styles.tabs}>
        {options.map((option) => {
          const selected = option.value === value;
          return (
            <Tappable
              key={option.value}
              role="tab"
              aria-selected={selected}
              onPress={() => onChange(option.value)}
              style={[styles.tab, selected && styles.selected]}
            >
              <AppText size="label" tone={selected ? 'text' : 'muted'} centered>
                {option.label}
              </AppText>
            </Tappable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const useStyles = themedStyles((palette) => ({
  scroller: { flexGrow: 0, flexShrink: 0 },
  tabs: { flexDirection: 'row', gap: SPACE.lg },
  tab: {
    minHeight: SIZE.touch,
    minWidth: SIZE.touch,
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  selected: { borderBottomColor: palette.accent },
}));
