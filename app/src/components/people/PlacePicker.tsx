import type { Place } from '@astrology/contract/person';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldFrame } from '../form/FieldFrame';
import { PickerBox } from '../form/PickerBox';
import { Segments } from '../form/Segments';
import { Sheet } from '../layouts/Sheet';
import { Pill } from '../ui/Pill';
import { ManualPlace } from './ManualPlace';
import { PlaceSearch } from './PlaceSearch';

interface PlacePickerProps {
  label: string;
  hint?: string;
  error?: string;
  value: Place | null;
  onChange: (place: Place) => void;
}

const degrees = (value: number, sides: string): string =>
  `${Math.abs(value).toFixed(1)}°${sides.charAt(value < 0 ? 1 : 0)}`;

/** A place from the bundled list, the device's location or typed coordinates. */
export function PlacePicker({ label, hint, error, value, onChange }: PlacePickerProps): ReactElement {
  const { t } = useTranslation('people');
  const [sheet, setSheet] = useState<'search' | 'manual' | null>(null);
  const close = (): void => setSheet(null);
  const pick = (place: Place): void => {
    close();
    onChange(place);
  };
  const xinjiangClocks = [
    { value: 'Asia/Shanghai', label: t('place.beijingTime') },
    { value: 'Asia/Urumqi', label: t('place.xinjiangTime') },
  ];
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <PickerBox
        icon="map-pin"
        label={label}
        value={value?.placeName}
        placeholder={t('place.choose')}
        invalid={Boolean(error)}
        onPress={() => setSheet('search')}
      />
      {value && (
        <Pill
          icon="edit-3"
          label={`${degrees(value.latitude, 'NS')} ${degrees(value.longitude, 'EW')} · ${value.tzName}`}
          onPress={() => setSheet('manual')}
        />
      )}
      {value && /Xinjiang, China|^新疆/.test(value.placeName) && (
        <Segments
          label={t('place.zone')}
          options={xinjiangClocks}
          value={value.tzName}
          onChange={(tzName) => onChange({ ...value, tzName })}
        />
      )}
      {sheet && (
        <Sheet title={label} tall={sheet === 'search'} onClose={close}>
          {sheet === 'search' ? (
            <PlaceSearch onPick={pick} onEnterManually={() => setSheet('manual')} />
          ) : (
            <ManualPlace initial={value} onPick={pick} />
          )}
        </Sheet>
      )}
    </FieldFrame>
  );
}
