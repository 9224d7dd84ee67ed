import { createMemoryStorage } from '../../../test/doubles/memory-storage';
import fixtures from '../../../test/fixtures/format-1/drafts.json';
import { parseDraft } from '../../core/editor-content';
import { EMPTY_JOURNAL } from '../../core/journal';
import { createDraftStore } from '../draft-store';

async function resumeDraft({ key, value }) {
  const storage = createMemoryStorage([[key, value]]);
  const draft = await createDraftStore({ uid: 'uid-1', storage, reportError: jest.fn() }).read();
  return parseDraft(EMPTY_JOURNAL, draft);
}

test.each(fixtures)('a format 1 $expected.type draft resumes with every field', async (fixture) => {
  expect(await resumeDraft(fixture)).toMatchObject(fixture.expected);
});

test('the draft of an edit whose record is gone resumes as a new record', async () => {
  expect((await resumeDraft(fixtures[0])).isNew).toBe(true);
});
