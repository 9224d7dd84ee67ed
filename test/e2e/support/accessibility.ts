import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

// Longer than the app's slowest animation. Reanimated's frames are invisible to `getAnimations`.
const ANIMATION_SETTLE_MS = 400;

/** Runs `inspect` in dark, then in light, which stays selected. */
export async function runInBothThemes(page: Page, inspect: (theme: string) => Promise<unknown>) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(ANIMATION_SETTLE_MS);
    await inspect(colorScheme);
  }
}

/** Fails on any serious or critical axe violation on the current screen, in either theme. */
export async function expectAccessible(page: Page) {
  await runInBothThemes(page, async (theme) => {
    const { violations } = await new AxeBuilder({ page }).analyze();
    const failures = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`),
      );
    expect(failures, `axe violations in the ${theme} theme`).toEqual([]);
  });
}
