import { findPlaces, findSimilarPlaces, nearestPlace } from './placeList';

test.each(['Urumqi', 'ÜRÜMQI', 'wu lu mu qi', '乌鲁木齐', '烏魯木齊市', '新疆乌鲁木齐'])(
  '%s finds Ürümqi on Beijing time',
  (typed) => {
    expect(findPlaces(typed, 'en')[0].place).toEqual({
      placeName: 'Ürümqi, Xinjiang, China',
      latitude: 43.8,
      longitude: 87.6,
      tzName: 'Asia/Shanghai',
    });
  },
);

test.each([
  ['Suzhou', 'en', 'Suzhou, Jiangsu, China'],
  ['Suzhou, Anhui', 'en', 'Suzhou, Anhui, China'],
  ['london ontario', 'en', 'London, Ontario, Canada'],
  ['江苏省昆山市', 'zh', '江苏省 苏州市 昆山市'],
  ['beijing', 'zh', '北京市'],
])('%s is told from its namesakes', (typed, language, placeName) => {
  expect(findPlaces(typed, language)[0].place.placeName).toBe(placeName);
});

test('a misspelling finds nothing exactly, but something similar', () => {
  expect(findPlaces('Manchster', 'en')).toEqual([]);
  expect(findSimilarPlaces('Manchster', 'en')[0].place.placeName).toBe('Manchester, England, UK');
});

test('coordinates take the zone of the nearest town', () => {
  expect(nearestPlace(-33.9, 151.2, 'en').tzName).toBe('Australia/Sydney');
});
