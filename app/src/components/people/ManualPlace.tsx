import { PLACE_NAME_LENGTH, placeSchema, type Place } from '@astrology/contract/person';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { i18n } from '../../helpers/i18n';
import { readDegrees, readZone, zonesLike } from '../../helpers/typed/coordinates';
import { typedSchema } from '../../helpers/typed/schema';
import { TextField } from '../form/TextField';
import { Row } from '../layouts/Row';
import { ActionButton } from '../ui/ActionButton';
import { Pill } from '../ui/Pill';

const SUGGESTED_ZONES = 6;

const manualPlaceSchema = z.object({
  placeName: typedSchema(
    (text) => placeSchema.shape.placeName.safeParse(text).data,
    () => i18n.t('people:errors.name', { length: PLACE_NAME_LENGTH }),
  ),
  latitude: typedSchema(
    (text) => readDegrees(text, 'latitude'),
    () => i18n.t('people:place.latitudeError'),
  ),
  longitude: typedSchema(
    (text) => readDegrees(text, 'longitude'),
    () => i18n.t('people:place.longitudeError'),
  ),
  tzName: typedSchema(readZone, () => i18n.t('people:place.zoneError')),
});

interface ManualPlaceProps {
  initial: Place | null;
  onPick: (place: Place) => void;
}

export function ManualPlace({ initial, onPick }: ManualPlaceProps): ReactElement {
  const { t } = useTranslation('people');
  const { control, handleSubmit, watch, setValue } = useForm({
    resolver: zodResolver(manualPlaceSchema),
    defaultValues: {
      placeName: initial?.placeName ?? '',
      latitude: String(initial?.latitude ?? ''),
      longitude: String(initial?.longitude ?? ''),
      tzName: initial?.tzName ?? '',
    },
  });
  const typedZone = watch('tzName');
  const suggestions = typedZone && !readZone(typedZone) ? zonesLike(typedZone).slice(0, SUGGESTED_ZONES) : [];
  return (
    <>
      <TextField control={control} name="placeName" label={t('place.name')} />
      <TextField
        control={control}
        name="latitude"
        label={t('place.latitude')}
        keyboardType="numbers-and-punctuation"
      />
      <TextField
        control={control}
        name="longitude"
        label={t('place.longitude')}
        keyboardType="numbers-and-punctuation"
      />
      <TextField
        control={control}
        name="tzName"
        label={t('place.zone')}
        hint={t('place.zoneHint')}
        autoCorrect={false}
      />
      <Row wraps>
        {suggestions.map((zone) => (
          <Pill key={zone} label={zone} onPress={() => setValue('tzName', zone, { shouldValidate: true })} />
        ))}
      </Row>
      <ActionButton label={t('place.use')} onPress={() => void handleSubmit((place) => onPick(place))()} />
    </>
  );
}
