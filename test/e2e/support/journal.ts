import { expect, type Page } from '@playwright/test';

import { addDays, getToday } from '../../../src/core/dates';
import { buildCycle, buildLesson, TIMESTAMP } from '../../support/builders';
import { fillFields, getButton } from './app';
import { readStoredEntries } from './storage';

export function getPastDate(dayCount: number) {
  return addDays(getToday(), -dayCount);
}

/** A cycle with one lesson on each of the last `completed` days. */
export function buildCycleContent(completed: number, totalSessions: number) {
  const completion = completed === totalSessions && { status: 'completed', completedAt: TIMESTAMP };
  const cycle = buildCycle({ totalSessions, ...completion });
  const records = Array.from({ length: completed }, (_, index) =>
    buildLesson({
      cycleId: cycle.id,
      sessionNumber: index + 1,
      date: getPastDate(completed - index),
    }),
  );
  return { records, cycles: [cycle] };
}

/** A card, tile or row whose text contains `name`. */
export function getCard(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name });
}

export function getSection(page: Page, title: string) {
  return page.getByRole('group', { name: title, exact: true });
}

export function getVisibleText(page: Page, text: string) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export async function selectOption(page: Page, name: string) {
  await page.getByRole('radio', { name, exact: true }).click();
}

export async function answerDialog(page: Page, name: string) {
  await page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}

export async function openForm(page: Page, typeLabel: string) {
  await getButton(page, 'Add record').click();
  await getButton(page, typeLabel).click();
  await expect(getButton(page, 'Save')).toBeVisible();
}

/** Ends on the record's detail. */
export async function saveForm(page: Page, valuesByLabel: Record<string, string> = {}) {
  await fillFields(page, valuesByLabel);
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Edit')).toBeVisible();
}

/** Ends on the tab where it started. */
export async function addRecord(
  page: Page,
  typeLabel: string,
  valuesByLabel: Record<string, string> = {},
) {
  await openForm(page, typeLabel);
  await saveForm(page, valuesByLabel);
  await getButton(page, 'Back').click();
}

/** The stored drafts as one string; empty when there is none. */
export async function readDraftText(page: Page) {
  const entries = await readStoredEntries(page);
  return entries.flatMap(([key, value]) => (key.endsWith('/draft') ? [value] : [])).join();
}
