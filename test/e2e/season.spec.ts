import type { Page } from '@playwright/test';

import { SEASON_JOURNAL } from '../support/season-journal';
import { expect, expectAccessible, getButton, launchApp, startSignedIn, test } from './support';

const getSection = (page: Page, name: string) => page.getByRole('group', { name, exact: true });
const getImage = (page: Page, name: string) => page.getByRole('img', { name, exact: true });
const getCard = (page: Page, text: string) => page.getByRole('button', { name: text });

test.describe('with two years of records', () => {
  test.beforeEach(async ({ page }) => {
    await startSignedIn(page, SEASON_JOURNAL);
    await getCard(page, 'View season').click();
  });

  test('Season opens on the figures of the latest year played', async ({ page }) => {
    await expect(getSection(page, 'Hours on court')).toContainText('10.8 hours');
    await expect(getSection(page, 'Matches')).toContainText(/50% won.*Wins3.*Losses2.*Draws1/);
    await expect(getCard(page, 'Ana Lee')).toContainText('1 win · 1 loss · 1 draw');
    await expect(getSection(page, 'Days played')).toContainText('6 days');
    await expect(getSection(page, '1 tournament')).toContainText('Runner-up · Summer Cup');
    await expect(getSection(page, '2 cycles completed')).toContainText(/Spring pack.*Winter pack/);
    await expectAccessible(page);
  });

  test('both charts have text equivalents', async ({ page }) => {
    const marchHours = 'Lesson 0.8 h · Makeup 0.5 h · Game 2 h';
    await expect(getImage(page, `March · 3.3 h · ${marchHours}`)).toBeVisible();
    await expect(getImage(page, 'March · 3 days · 3, 12, 15')).toBeVisible();
    await page.getByRole('checkbox', { name: 'List' }).click();
    await expect(page.getByText(marchHours)).toBeVisible();
  });

  test('the year steps back to the first one played', async ({ page }) => {
    await getButton(page, 'Previous year').click();
    await expect(getImage(page, 'December · 1 h · Game 1 h')).toBeVisible();
    await expect(getButton(page, 'Previous year')).toBeDisabled();
  });

  test('a long list of opponents expands', async ({ page }) => {
    await getButton(page, 'Show 3 more').click();
    await expect(getSection(page, 'People and places').getByRole('button')).toHaveCount(7);
  });

  test("an opponent opens every year's notes on them", async ({ page }) => {
    await getCard(page, 'Ana Lee').click();
    await expect(page.getByText('3 records · All years')).toBeVisible();
    await expect(getCard(page, 'Sat 15 Mar 2025')).toContainText('Serve to her backhand.');
    await expect(getCard(page, 'Tue 31 Dec 2024')).toContainText('breaks down under height');
    await expectAccessible(page);
  });

  test('a place whose name has URL syntax leads to its record', async ({ page }) => {
    await page.getByRole('radio', { name: 'Places' }).click();
    await getCard(page, '100% Tennis').click();
    await expect(page.getByRole('heading', { name: 'At 100% Tennis & Padel, #2' })).toBeVisible();
    await getCard(page, 'Summer Cup').click();
    await expect(getButton(page, 'Edit')).toBeVisible();
  });
});

test('Season says what to do next when the journal is empty', async ({ page }) => {
  await startSignedIn(page);
  await getCard(page, 'View season').click();
  await expect(page.getByText('Your season starts with one record')).toBeVisible();
  await expectAccessible(page);
});

test('a link to an unknown name shows an empty history', async ({ page }) => {
  await startSignedIn(page);
  await launchApp(page, '/season/history?role=opponent&name=Nobody');
  await expect(page.getByText('No records with this name')).toBeVisible();
});
