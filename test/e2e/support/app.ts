import { expect, type Page } from '@playwright/test';

import type { Credentials } from '../../../src/api/account-service';

// Covers Metro's first build when the tests run against `npm run dev`.
const LAUNCH_TIMEOUT_MS = 90_000;

export function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

/** Screens lower in the stack stay mounted, so hidden fields are excluded. */
export function getField(page: Page, label: string) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

export async function fillFields(page: Page, valuesByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await getField(page, label).fill(value);
  }
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name, exact: true }).click();
}

/** Cold-starts the app at `route`. Stored data is kept; everything in memory is lost. */
export async function launchApp(page: Page, route = '/') {
  await page.goto(route);
  await page
    .locator('#root [role]')
    .first()
    .waitFor({ state: 'attached', timeout: LAUNCH_TIMEOUT_MS });
}

/** Submits the sign-in screen, which must be open, and waits until it closes. */
export async function submitSignIn(page: Page, { email, password }: Credentials) {
  await fillFields(page, { Email: email, Password: password });
  await getButton(page, 'Sign in').click();
  await expect(page).not.toHaveURL(/\/sign-in/);
}

export async function signIn(page: Page, credentials: Credentials) {
  await launchApp(page, '/sign-in');
  await submitSignIn(page, credentials);
}

/** Cuts the network. The app's own files still load, as they do on a phone. */
export async function enableAirplaneMode(page: Page) {
  await page.route('/**', async (route) => route.fulfill({ response: await route.fetch() }));
  // A page served by a route has no address, so it needs this permission to reach the emulators.
  await page.context().grantPermissions(['local-network-access']);
  await page.context().setOffline(true);
}

export async function disableAirplaneMode(page: Page) {
  await page.context().setOffline(false);
}
