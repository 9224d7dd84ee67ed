import { buildGame } from '../support/builders';
import { readSharedContent } from './spreadsheet-helpers';
import {
  expect,
  expectAccessible,
  getButton,
  launchApp,
  readStoredPngs,
  startSignedIn,
  test,
} from './support';

const SKETCH = {
  background: 'court',
  strokes: [{ color: '#0E1729', width: 0.01, points: [[0.5, 0.5]] }],
};

async function openRecord(page, record) {
  await startSignedIn(page, { records: [record], sketches: new Map([['sketch', SKETCH]]) });
  await launchApp(page, `/record/${record.id}`);
}

test('a record without a drawing is shared as text in one tap', async ({ page }) => {
  await openRecord(page, buildGame({ rememberNext: 'Toss higher' }));
  const text = String(await readSharedContent(page, 'Share'));
  expect(text).toContain('Remember next time\nToss higher');
});

test('a record with a drawing can be shared as text', async ({ page }) => {
  await openRecord(page, buildGame({ drawingId: 'sketch', content: 'Deep returns' }));
  await getButton(page, 'Share').click();
  expect(String(await readSharedContent(page, 'Share notes as text'))).toContain('Deep returns');
});

test('a drawing is shared as its stored PNG', async ({ page }) => {
  await openRecord(page, buildGame({ drawingId: 'sketch' }));
  await getButton(page, 'Share').click();
  await expectAccessible(page);

  const png = await readSharedContent(page, 'Share drawing as image');
  expect(Object.values(await readStoredPngs(page))).toEqual([png.toString('base64')]);
});
