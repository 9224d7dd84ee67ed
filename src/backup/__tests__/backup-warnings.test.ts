import { findShrinkWarning } from '../backup-warnings';

const buildBackups = (recordCounts) => recordCounts.map((recordCount) => ({ recordCount }));

test.each([
  ['there is no backup', []],
  ['no backup is larger', [3, 3, 2, 2, 1]],
  ['a larger backup is neither the newest nor about to be pruned', [3, 3, 3, 200]],
])('3 records need no warning when %s', (_name, recordCounts) => {
  expect(findShrinkWarning(3, buildBackups(recordCounts))).toBeUndefined();
});

test('warns when the newest backup is larger', () => {
  expect(findShrinkWarning(3, buildBackups([200, 1]))).toEqual({
    localRecordCount: 3,
    largerBackup: { recordCount: 200 },
    willBePruned: false,
  });
});

test('warns when the upload would prune a larger backup', () => {
  expect(findShrinkWarning(3, buildBackups([3, 3, 3, 3, 200]))).toEqual({
    localRecordCount: 3,
    largerBackup: { recordCount: 200 },
    willBePruned: true,
  });
});
