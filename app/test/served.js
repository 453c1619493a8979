import { COLLECTIONS } from '@astrology/contract/records';

const inADay = () => new Date(Date.now() + 86_400_000).toISOString();

export const sessionOf = ({ id = 'user', premium = false } = {}) => ({
  accessToken: `${id}-access`,
  refreshToken: `${id}-refresh`,
  user: {
    id,
    email: `${id}@example.com`,
    displayName: id,
    createdAt: '2027-01-01T00:00:00.000Z',
    locale: 'en',
    plan: premium ? 'premium' : 'free',
    offerId: premium ? 'monthly' : null,
    planRenewsAt: premium ? inADay() : null,
    chatUsedToday: 0,
    chatDay: new Date().toISOString().slice(0, 10),
    chatResetsAt: inADay(),
  },
});

/** One page of `GET /changes` holding these records, given by collection. */
export function changesOf(records) {
  const changes = Object.entries(records)
    .flatMap(([collection, list]) => list.map((record) => ({ collection, record })))
    .map(({ collection, record }, index) => ({
      collection,
      record,
      id: record.id,
      parentId: record[COLLECTIONS[collection].parent] ?? null,
      version: index + 1,
    }));
  return { changes, cursor: changes.length, hasMore: false };
}
