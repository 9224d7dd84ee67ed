import { DEMO_LOGIN } from '../../dev/demo-login';
import { ensureAccount } from '../emulator/client';
import { expect, getButton, openTab, readStoredPngs, signIn, test } from './support';
import { answerDialog, getVisibleText } from './support/journal';

test.beforeEach(async ({ page }) => {
  await ensureAccount(DEMO_LOGIN);
  await signIn(page, DEMO_LOGIN);
});

test('the demo login opens a season with a cycle and drawings', async ({ page }) => {
  await expect(getVisibleText(page, 'Completed 7/10')).toBeVisible();
  expect(await readStoredPngs(page)).not.toEqual({});
});

test('a deleted demo journal is not seeded again', async ({ page }) => {
  await openTab(page, 'Settings');
  await getButton(page, 'Delete all local data').click();
  await answerDialog(page, 'Delete');
  await expect(getVisibleText(page, 'Local data deleted')).toBeVisible();
  await page.evaluate((login) => courtjot.services.accounts.signIn(login), DEMO_LOGIN);
  expect(await readStoredPngs(page)).toEqual({});
});
