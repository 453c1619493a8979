import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS, SIZE, SPACE, themedStyles } from '../../constants/theme';
import { hapticTick } from '../../services/device/haptics';
import { AppText } from '../ui/AppText';
import { Tappable } from '../ui/Tappable';
import type { ChoiceProps } from './choice';

/** Two to four choices side by side. Unlike Paper's segmented buttons, long labels wrap. */
export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  const choose = (chosen: Value): void => {
    hapticTick();
    onChange(chosen);
  };
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const checked = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="radio"
            aria-checked={checked}
            onPress={() => choose(option.value)}
            style={[styles.segment, checked && styles.checked]}
          >
            <AppText size="label" centered tone={checked ? 'onPrimary' : 'text'}>
              {option.label}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: { flexDirection: 'row', gap: 2, borderRadius: RADIUS.control, overflow: 'hidden' },
  segment: {
    flex: 1,
    minHeight: SIZE.input,
    justifyContent: 'center',
    padding: SPACE.sm,
    backgroundColor: palette.fill,
  },
  checked: { backgroundColor: palette.primary },
}));
