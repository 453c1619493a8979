import { resolve } from 'node:path';
import { test as base, expect, type Page } from '@playwright/test';
import { SELF } from '../../packages/contract/test/family';
import { RecordRepository } from '../../server/src/records/RecordRepository';
import { startTestServer } from '../../server/test/testServer';

export { MOTHER, SELF, person } from '../../packages/contract/test/family';
export { expect };

/** Opens the app on a device that already holds these preferences and this session. */
export async function launch(page: Page, { language, theme, session } = {}) {
  await page.goto('/health');
  const stored = {
    'preference/language': language,
    'preference/theme': theme,
    session: JSON.stringify(session),
  };
  await page.evaluate((entries) => {
    for (const [key, value] of entries) if (value) localStorage.setItem(key, value);
  }, Object.entries(stored));
  await page.goto('/');
}

export const test = base.extend({
  serverOptions: [{}, { option: true }],

  server: async ({ serverOptions }, use) => {
    const server = await startTestServer({ webRoot: resolve('dist/web'), ...serverOptions });
    await use({ ...server, url: await server.listen() });
    await server.close();
  },

  baseURL: ({ server }, use) => use(server.url),

  // Every test fails on an uncaught error, or on a request that leaves the backend's origin.
  context: async ({ context, server }, use) => {
    const faults: string[] = [];
    context.on('weberror', (event) => faults.push(`Uncaught: ${event.error().stack}`));
    context.on('request', (request) => {
      const { protocol, origin, href } = new URL(request.url());
      if (protocol !== 'data:' && origin !== server.url) faults.push(`Left the origin: ${href}`);
    });
    // The server's policy stops most such requests before they are made, and says so only here.
    context.on('console', (message) => {
      if (message.text().includes('Content Security Policy')) faults.push(message.text());
    });
    await use(context);
    expect(faults).toEqual([]);
  },

  /** Makes an account holding `people` and `records`, opens the app signed in, and returns its API client. */
  openApp: ({ page, server }, use) =>
    use(async ({ people = [SELF], records = {}, premium = false, ...preferences } = {}) => {
      const user = await server.signIn({ premium });
      const owned = new RecordRepository(server.db).of(user.id);
      for (const [collection, list] of Object.entries({ people, ...records })) {
        for (const record of list) await owned.put(collection, record);
      }
      await launch(page, { ...preferences, session: user.session });
      if (people.some(({ isSelf }) => isSelf)) await expect(page.getByRole('tab').first()).toBeVisible();
      return user;
    }),
});
