import { expect, type Page } from '@playwright/test';

export const composer = (page: Page) => page.getByRole('textbox', { name: 'Message' });
export const replies = (page: Page) => page.getByRole('article');
/** The thread is an inverted list, so the latest reply comes first in the page. */
export const latestReply = (page: Page) => replies(page).first();

export async function newConversation(page: Page) {
  await page.getByRole('tab', { name: 'Chat' }).click();
  await page.getByRole('button', { name: 'New conversation' }).click();
}

export async function send(page: Page, text: string) {
  await composer(page).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

/** Sends a message, waits for its whole reply, and returns the request's body. */
export async function ask(page: Page, text: string) {
  const [request] = await Promise.all([page.waitForRequest('**/chat'), send(page, text)]);
  await expect(
    page.getByTestId('entry').first().filter({ hasText: text }).getByRole('article'),
  ).toBeVisible();
  return request.postDataJSON();
}

/** The bodies of every POST /chat from now on. */
export function chatRequests(page: Page) {
  const bodies = [];
  page.on('request', (request) => request.url().endsWith('/chat') && bodies.push(request.postDataJSON()));
  return bodies;
}
