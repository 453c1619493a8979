import { DAY_MS, HOUR_MS } from '@astrology/engine/civil';
import { zoneNames } from '@astrology/engine/time';
import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { startTestServer } from '../../test/testServer';
import { runUpkeep } from '../account/upkeep';
import { UNUSED_QUOTA, quotaAt, refundMessage, spendMessage } from './quota';

let server, user;
beforeEach(async () => {
  server = await startTestServer();
  server.clock.set('2027-01-31T10:00:00Z');
  user = await server.signIn();
});
afterEach(() => server.close());

describe('the daily quota', () => {
  const caller = (changes = {}) => ({ id: user.id, plan: 'free', timeZone: 'Asia/Shanghai', ...changes });

  async function acceptedOf(sends, changes = {}) {
    const results = await Promise.allSettled(
      Array.from({ length: sends }, () => spendMessage(server.context, caller(changes))),
    );
    return results.filter(({ status }) => status === 'fulfilled').length;
  }

  test('lets ten of many parallel sends through, then asks for premium', async () => {
    expect(await acceptedOf(25)).toBe(10);
    await expect(spendMessage(server.context, caller())).rejects.toMatchObject({
      body: { feature: 'unlimitedChat' },
    });
    expect(await acceptedOf(25, { plan: 'premium' })).toBe(25);
  });

  test('resets at local midnight, whatever zone is claimed meanwhile', async () => {
    await acceptedOf(10);
    server.clock.set('2027-01-31T15:58:00Z');
    expect(await acceptedOf(1, { timeZone: 'Pacific/Kiritimati' })).toBe(0);
    server.clock.set('2027-01-31T16:00:00Z');
    expect(await acceptedOf(25)).toBe(10);
  });

  test('gives a failed message back, but not into the next day', async () => {
    const spent = await spendMessage(server.context, caller());
    await refundMessage(server.context, caller(), spent);
    expect(await acceptedOf(11)).toBe(10);
    server.clock.advance(DAY_MS);
    await acceptedOf(10);
    await refundMessage(server.context, caller(), spent);
    expect(await acceptedOf(1)).toBe(0);
  });

  test.each([
    ['Europe/London', '2026-03-28T12:00Z', ['2026-03-29T00:00', '2026-03-29T23:00']],
    ['America/Santiago', '2025-09-06T12:00Z', ['2025-09-07T04:00', '2025-09-08T03:00']],
  ])('follows midnight in %s as summer time begins', (zone, start, midnights) => {
    const first = quotaAt(UNUSED_QUOTA, new Date(start), zone);
    const second = quotaAt(first, new Date(first.chatResetsAt), zone);
    expect([first, second].map(({ chatResetsAt }) => chatResetsAt.slice(0, 16))).toEqual(midnights);
  });

  test('no run of zones repeats a date or cuts a day short', () => {
    fc.assert(
      fc.property(fc.array(fc.constantFrom(...zoneNames())), (zones) => {
        let quota = quotaAt(UNUSED_QUOTA, new Date('2027-01-31T10:00Z'), 'Pacific/Honolulu');
        for (const zone of zones) {
          const next = quotaAt(quota, new Date(quota.chatResetsAt), zone);
          expect(next.chatDay > quota.chatDay).toBe(true);
          expect(Date.parse(next.chatResetsAt) - Date.parse(quota.chatResetsAt)).toBeGreaterThanOrEqual(
            23 * HOUR_MS,
          );
          quota = next;
        }
      }),
    );
  });

  test.each([
    ['America/New_York', '2027-02-01T05:00:00.000Z'],
    ['Asia/Calcutta', '2027-01-31T18:30:00.000Z'],
    ['not a zone', '2027-02-01T00:00:00.000Z'],
  ])('reports the reset for a device in %s', async (zone, chatResetsAt) => {
    expect((await user.send('GET', '/account', undefined, { 'x-time-zone': zone })).json()).toMatchObject({
      chatResetsAt,
    });
  });
});

test('a purchase is recorded, renews, and can be cancelled', async () => {
  expect((await user.put('/subscription', { offerId: 'forever' })).statusCode).toBe(400);
  expect((await user.put('/subscription', { offerId: 'monthly' })).json().planRenewsAt).toMatch(
    /^2027-02-28/,
  );

  server.clock.set('2027-02-28T11:00:00Z');
  await runUpkeep(server.context);
  await user.refresh();
  expect((await user.get('/subscription')).json()).toEqual({
    plan: 'premium',
    offerId: 'monthly',
    planRenewsAt: expect.stringMatching(/^2027-03-28/),
  });

  await user.delete('/subscription');
  expect((await user.get('/account')).json()).toMatchObject({ plan: 'free', planRenewsAt: null });
});
