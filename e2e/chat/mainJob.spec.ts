import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { expect, test } from '@playwright/test';
import { ask, composer, latestReply, replies } from '../support/chat';
import { createAccount } from '../support/signIn';

/** The built server, as `npm start` runs it. */
async function serve(DATA_DIR: string, PORT = '0') {
  const server = spawn(process.execPath, ['dist/server.js'], {
    env: { DATA_DIR, PORT, LIBRARY_IMPORT: 'off' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(server, 'exit');
  const [line] = await once(server.stdout, 'data');
  return { address: new URL(/http\S+/.exec(String(line))[0]), stop: () => server.kill() && exited };
}

let server;
test.afterEach(() => server.stop());

test('a new user enters a birth, asks the guide, and finds it all again after a restart', async ({
  page,
}, info) => {
  const tap = (name) => page.getByRole('button', { name }).click();
  const type = (name, text) => page.getByRole('textbox', { name }).fill(text);
  server = await serve(info.outputPath('data'));
  await page.goto(server.address.href);
  await createAccount(page);

  await type('Name', 'Aynur');
  await page.getByRole('radio', { name: 'Female' }).click();
  await type('Birth date', '1990-06-15');
  await type('Birth time', '12:00');
  await tap(/^Birth place/);
  await type('Town', 'Urumqi');
  await tap(/^Ürümqi Xinjiang/);
  await tap('Save and continue');

  await tap('Ask your first question');
  const response = page.waitForResponse('**/chat');
  const request = await ask(page, 'What am I like?');
  expect((await response).headers()['content-type']).toContain('text/event-stream');
  expect(request.people[0].chart.pillars).toEqual({ year: '庚午', month: '壬午', day: '辛亥', hour: '壬辰' });
  expect(JSON.stringify(request)).not.toMatch(/Ürümqi|longitude|Shanghai|12:00/);
  await expect(latestReply(page)).toContainText('Yin Metal 辛');
  const reply = await latestReply(page).innerText();

  await server.stop();
  server = await serve(info.outputPath('data'), server.address.port);
  await page.reload();
  await tap(/^Core nature/);
  await expect(latestReply(page)).toHaveText(reply, { useInnerText: true });
  await expect(composer(page)).toBeEmpty();

  await ask(page, 'Why?');
  await expect(replies(page)).toHaveCount(2);
  await expect(page.getByText('8 left today')).toBeVisible();
});
