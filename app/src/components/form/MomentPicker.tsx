import { FIRST_DATE, LAST_DATE } from '@astrology/engine/calendar';
import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import { useAppTheme } from '../../constants/theme';
import { IconAction } from '../ui/IconAction';
import type { MomentPickerProps } from './MomentPicker.types';

const FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

// Noon, and a day with no change of the clocks, keep the device's zone from moving the choice.
const atNoon = (date: string): Date => dayjs(`${date}T12:00`).toDate();
const onPlainDay = (time: string): Date => dayjs(`2001-01-15T${time}`).toDate();

/** A button that opens the phone's own date or time picker. */
export function MomentPicker({ mode, label, value, onPick }: MomentPickerProps): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const { t, i18n } = useTranslation();
  const { dark } = useAppTheme();
  const shown = value ?? dayjs().format(FORMATS[mode]);
  const confirm = (picked: Date): void => {
    setOpen(false);
    onPick(dayjs(picked).format(FORMATS[mode]));
  };
  return (
    <>
      <IconAction
        icon={mode === 'date' ? 'calendar' : 'clock'}
        tone="primary"
        label={label}
        onPress={() => setOpen(true)}
      />
      <DateTimePickerModal
        isVisible={isOpen}
        mode={mode}
        date={mode === 'date' ? atNoon(shown) : onPlainDay(shown)}
        minimumDate={atNoon(FIRST_DATE)}
        maximumDate={atNoon(LAST_DATE)}
        locale={i18n.language}
        isDarkModeEnabled={dark}
        themeVariant={dark ? 'dark' : 'light'}
        confirmTextIOS={t('done')}
        cancelTextIOS={t('cancel')}
        onConfirm={confirm}
        onCancel={() => setOpen(false)}
      />
    </>
  );
}
