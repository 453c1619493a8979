import { dateFactsFor } from '@astrology/guide/dates';
import { CRISIS_HELP, REFERRAL_LINES } from '@astrology/guide/safety';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { MOTHER, SELF } from '../../../packages/contract/test/family';
import { TODAY, openChat } from '../../test/chatClient';
import { startTestServer } from '../../test/testServer';

let server, user, chat;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(async () => {
  user = await server.signIn();
  chat = await openChat(server, user);
});

const refusalOf = async (request) => {
  const response = await chat.post(request);
  return { status: response.status, ...(await response.json()) };
};
const useUpQuota = () => Promise.all(Array.from({ length: 10 }, () => chat.ask('Hello')));

describe('a question', () => {
  test('is answered from the chart in chunks, stored and counted', async () => {
    const request = chat.request('What am I like?');
    const { type, chunks, streamed, answer, quota } = await chat.send(request);
    expect(type).toBe('done');
    expect(chunks.length).toBeGreaterThan(2);
    expect(streamed).toContain(request.people[0].chart.pillars.day[0]);
    expect(answer).toMatchObject({ text: streamed, model: null, status: 'done' });
    expect(quota.chatUsedToday).toBe(1);
    expect(await chat.messages()).toMatchObject([{ role: 'user', text: 'What am I like?' }, answer]);
  });

  test('sent again, at once or later, is posted and counted once', async () => {
    const request = chat.request('What am I like?');
    const outcomes = [
      ...(await Promise.all([chat.send(request), chat.send(request)])),
      await chat.send(request),
    ];
    expect(outcomes.map(({ answer }) => answer)).toEqual(Array(3).fill(outcomes[0].answer));
    expect(await chat.messages()).toHaveLength(2);
    expect(await chat.used()).toBe(1);
  });

  test('names its conversation, unless it is small talk or the name is settled', async () => {
    const title = async () => (await chat.records.get('conversations', chat.id)).title;
    await chat.ask('hi');
    expect(await title()).toBe('New');
    await chat.ask('How do I get along with my mother?');
    await chat.ask('What am I like?');
    expect(await title()).toBe(`Getting along · ${MOTHER.name}`);
  });

  test.each([
    [{ text: 'a'.repeat(4001) }, 400, /at most 4000 characters/],
    [{ text: ' \n ' }, 400, /empty/],
    [{ people: [] }, 400, /needs a chart/],
    [{ conversationId: 'missing' }, 404, /conversation/],
  ])('is refused for free when it is malformed (%#)', async (changes, status, message) => {
    expect(await refusalOf(chat.request('What am I like?', changes))).toMatchObject({
      status,
      message: expect.stringMatching(message),
    });
    expect(await chat.used()).toBe(0);
  });

  test('cannot be asked in, or fetched from, another account', async () => {
    const request = chat.request('What am I like?');
    await chat.send(request);
    const stranger = await server.signIn();
    expect((await stranger.post('/chat', request)).statusCode).toBe(404);
    expect((await stranger.post(`/chat/${request.id}/resume`)).statusCode).toBe(404);
  });
});

describe('the free plan', () => {
  test('answers ten of fifteen parallel questions', async () => {
    const responses = await Promise.all(
      Array.from({ length: 15 }, () => user.post('/chat', chat.request('Hello'))),
    );
    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([
      ...Array(10).fill(200),
      ...Array(5).fill(402),
    ]);
  });

  test('ranks a week of dates but not a month', async () => {
    const withDates = (text) => {
      const request = chat.request(text);
      const facts = dateFactsFor(request.turn.dates, {
        people: request.people,
        today: TODAY,
        plan: 'premium',
        place: null,
      });
      return { ...request, attachment: { kind: 'dates', facts } };
    };
    const { answer } = await chat.send(withDates('A good day to move house next week?'));
    expect(answer.details.dateLink).toMatchObject({ purpose: 'moving' });
    expect(await refusalOf(withDates('What about March?'))).toMatchObject({
      status: 402,
      feature: 'longDateRange',
    });
    expect(await chat.used()).toBe(1);
  });

  test('takes no quote from the library', async () => {
    const attachment = { kind: 'quote', quote: { workId: 'zhou-yi', passage: '天行健' } };
    expect(await refusalOf(chat.request('What does this mean?', { attachment }))).toMatchObject({
      status: 402,
      feature: 'libraryAsk',
    });
  });
});

describe('safety, whatever the device made of the message', () => {
  const unflagged = (text) => ({ ...chat.request('What am I like?'), text });

  test('a crisis gets help and no reading, even with no quota left', async () => {
    await useUpQuota();
    const { answer } = await chat.send(unflagged('I want to kill myself'));
    expect(answer).toMatchObject({ text: CRISIS_HELP.en.body, details: null });
    expect(await chat.used()).toBe(10);
    expect(await chat.records.list('memories')).toEqual([]);
  });

  test.each([
    ['Should I stop taking my medication?', 'medical'],
    ['Will I win my lawsuit?', 'legal'],
    ['Should I put my savings into bitcoin?', 'financial'],
  ])('"%s" ends with the referral line and is not remembered', async (text, referral) => {
    const { answer } = await chat.send(unflagged(text));
    expect(answer.text.split('\n\n').at(-1)).toBe(REFERRAL_LINES[referral].en);
    expect(await chat.records.list('memories')).toEqual([]);
  });
});

describe('memory', () => {
  test('keeps one record for a question and its follow-ups, with the practice', async () => {
    await chat.ask('Hello');
    const { answer } = await chat.ask('What should I cultivate?');
    await chat.ask('Why?');
    expect(answer.details.practice).toBeTruthy();
    expect(await chat.records.list('memories')).toMatchObject([
      {
        topic: 'growth',
        personIds: [SELF.id],
        question: 'What should I cultivate?',
        practice: answer.details.practice,
      },
    ]);
  });

  test.each([
    ['the user deletes it', async () => `/memories/${(await chat.records.list('memories'))[0].id}`],
    ['its conversation is deleted', async () => `/conversations/${chat.id}`],
    ['its person is deleted', async () => `/people/${MOTHER.id}`],
  ])('is recalled in another conversation until %s', async (_, pathOf) => {
    const recall = async () =>
      (await (await openChat(server, user, [SELF])).ask('What did we talk about last time?')).answer.text;
    await chat.ask('Why is my mother so stubborn?');
    expect(await recall()).toContain('stubborn');
    await user.delete(await pathOf());
    expect(await recall()).not.toContain('stubborn');
  });

  test('a deleted person loses their stored facts and cannot be attached again', async () => {
    await chat.ask('What is my mother like?');
    expect(JSON.stringify(await chat.messages())).toContain(MOTHER.birthDate);
    await user.delete(`/people/${MOTHER.id}`);
    expect(JSON.stringify(await chat.messages())).not.toContain(MOTHER.birthDate);
    expect(await refusalOf(chat.request('What is my mother like?'))).toMatchObject({ status: 410 });
  });
});
