import { personSchema, type Person } from '../src/person';

export const person = (fields: Partial<Person> & { id: string }): Person =>
  personSchema.parse({
    isSelf: fields.relationship === 'self',
    name: fields.id,
    relationship: 'friend',
    gender: 'female',
    birthDate: '1992-11-03',
    birthTime: '09:30',
    timeSource: fields.birthTime === null ? 'unknown' : 'known',
    placeName: 'Hangzhou',
    latitude: 30.29,
    longitude: 120.16,
    tzName: 'Asia/Shanghai',
    updatedAt: '2027-01-01T00:00:00.000Z',
    ...fields,
  });

export const SELF = person({ id: 'self', name: 'Mei', relationship: 'self' });
export const MOTHER = person({
  id: 'mother',
  name: 'Lan',
  relationship: 'mother',
  birthDate: '1962-03-08',
  birthTime: '07:30',
});
