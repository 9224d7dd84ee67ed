import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';

import { DEV_SERVER_URL } from '../../emulator/test-run';

interface ErrorLog {
  messages: string[];
  allowedPatterns: RegExp[];
}

interface Fixtures {
  errorLog: ErrorLog;
  /** Declares the console and page errors that the test provokes. Any other error fails it. */
  allowErrors(...patterns: RegExp[]): void;
  /** Opens a page with empty storage, as on a second phone. */
  openFreshProfile(): Promise<Page>;
}

async function prepareContext(context: BrowserContext, { messages }: ErrorLog) {
  context.on('weberror', (event) => messages.push(event.error().stack || String(event.error())));
  context.on('console', (message) => {
    if (message.type() === 'error') messages.push(`${message.text()} (${message.location().url})`);
  });
  // Without Metro's sockets, a source edit cannot reload the page in the middle of a test.
  if (DEV_SERVER_URL) await context.routeWebSocket(/\/(hot|message)\b/, () => undefined);
}

export const test = base.extend<Fixtures>({
  errorLog: [
    async ({ context }, provide) => {
      const errorLog: ErrorLog = { messages: [], allowedPatterns: [] };
      await prepareContext(context, errorLog);
      await provide(errorLog);
      const unexpectedErrors = errorLog.messages.filter(
        (message) => !errorLog.allowedPatterns.some((pattern) => pattern.test(message)),
      );
      expect(unexpectedErrors, 'errors not declared with allowErrors').toEqual([]);
    },
    { auto: true },
  ],
  allowErrors: async ({ errorLog }, provide) => {
    await provide((...patterns) => errorLog.allowedPatterns.push(...patterns));
  },
  openFreshProfile: async ({ browser, errorLog }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      await prepareContext(context, errorLog);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
