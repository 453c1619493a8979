export interface MomentPickerProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:mm`. */
  value: string | undefined;
  onPick: (value: string) => void;
}
