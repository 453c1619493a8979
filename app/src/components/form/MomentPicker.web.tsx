import { useRef, type CSSProperties, type ReactElement } from 'react';
import { useAppTheme } from '../../constants/theme';
import { IconAction } from '../ui/IconAction';
import type { MomentPickerProps } from './MomentPicker.types';

const ANCHOR: CSSProperties = {
  position: 'absolute',
  right: 0,
  bottom: 0,
  width: 0,
  height: 0,
  visibility: 'hidden',
};

/** A button that opens the browser's own date or time picker. */
export function MomentPicker({ mode, label, value, onPick }: MomentPickerProps): ReactElement {
  const input = useRef<HTMLInputElement>(null);
  const { dark } = useAppTheme();
  return (
    <>
      <IconAction
        icon={mode === 'date' ? 'calendar' : 'clock'}
        tone="primary"
        label={label}
        onPress={() => input.current?.showPicker()}
      />
      <input
        ref={input}
        type={mode}
        value={value ?? ''}
        onChange={({ target }) => onPick(target.value)}
        style={{ ...ANCHOR, colorScheme: dark ? 'dark' : 'light' }}
      />
    </>
  );
}
