import type { Page } from '@playwright/test';

export const DETAILS = { email: 'mei@example.com', password: 'plum blossom 1992' };

export async function openSignInPage(page: Page, button = 'Sign in or create account') {
  const popup = page.waitForEvent('popup');
  await page.getByRole('button', { name: button }).click();
  return popup;
}

async function submit(popup: Page, button: string, { email, password }) {
  await popup.getByLabel('Email').fill(email);
  await popup.getByLabel('Password').fill(password);
  await popup.getByRole('button', { name: button }).click();
}

/** Goes through the real sign-in page, and returns the recovery code. */
export async function createAccount(page: Page, details = DETAILS) {
  const popup = await openSignInPage(page);
  const closed = popup.waitForEvent('close', { timeout: 0 });
  await popup.getByRole('link', { name: 'Create account' }).click();
  await submit(popup, 'Create account', details);
  const recoveryCode = await popup.getByRole('code').innerText();
  await popup.getByRole('link', { name: 'I have saved it' }).click();
  await closed;
  return recoveryCode;
}

export async function signIn(page: Page, details = DETAILS) {
  const popup = await openSignInPage(page);
  await Promise.all([popup.waitForEvent('close'), submit(popup, 'Sign in', details)]);
}
