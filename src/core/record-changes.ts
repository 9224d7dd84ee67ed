import { completeCycle, reopenCycle, replaceCycle, requireCycle } from './cycle-changes';
import { findActiveCycle, findCycle, selectCycleLessons } from './cycles';
import type { Timestamp } from './dates';
import { UserFacingError } from './errors';
import { findRecord, type Journal, type JournalChange, type LessonCycle } from './journal';
import { compareNewestFirst, type JournalRecord, type Lesson } from './records';

/** A regular lesson that uses one of a cycle's sessions. */
type CountedLesson = Lesson & { kind: 'regular'; cycleId: string };

interface CycleUpdate {
  putRecords: JournalRecord[];
  cycles?: LessonCycle[];
}

function isCounted(record: JournalRecord | undefined): record is CountedLesson {
  return record?.kind === 'regular' && record.cycleId !== undefined;
}

function selectSiblings(journal: Journal, lesson: CountedLesson): Lesson[] {
  return selectCycleLessons(journal, lesson.cycleId).regular.filter(({ id }) => id !== lesson.id);
}

/** Numbers `lessons` from 1 in chronological order and returns those whose number changed. */
function renumberLessons(lessons: Lesson[]): Lesson[] {
  return [...lessons]
    .sort((left, right) => compareNewestFirst(right, left))
    .flatMap((lesson, index) =>
      lesson.sessionNumber === index + 1 ? [] : [{ ...lesson, sessionNumber: index + 1 }],
    );
}

/** The result always includes `lesson`, because its number is cleared first. */
function insertByDate(siblings: Lesson[], lesson: Lesson): Lesson[] {
  return renumberLessons([...siblings, { ...lesson, sessionNumber: undefined }]);
}

function planJoinCycle(journal: Journal, lesson: CountedLesson, isNew: boolean): CycleUpdate {
  const cycle = requireCycle(journal, lesson.cycleId);
  const siblings = selectSiblings(journal, lesson);
  const completed = siblings.length + 1;
  if (completed > cycle.totalSessions) {
    throw new UserFacingError(`“${cycle.title}” has no sessions left. Choose another cycle.`);
  }
  const putRecords = isNew
    ? [{ ...lesson, sessionNumber: completed }]
    : insertByDate(siblings, lesson);
  if (completed < cycle.totalSessions) return { putRecords };
  return {
    putRecords,
    cycles: replaceCycle(journal.cycles, completeCycle(cycle, lesson.updatedAt)),
  };
}

function planLeaveCycle(journal: Journal, lesson: CountedLesson, now: Timestamp): CycleUpdate {
  const putRecords = renumberLessons(selectSiblings(journal, lesson));
  const cycle = findCycle(journal, lesson.cycleId);
  if (!cycle || findActiveCycle(journal)) return { putRecords };
  return { putRecords, cycles: replaceCycle(journal.cycles, reopenCycle(cycle, now)) };
}

/** Inserts or updates `record`. Its `sessionNumber` is ignored and computed here. */
export function planSaveRecord(journal: Journal, record: JournalRecord): JournalChange {
  if (record.kind !== 'regular') return { putRecords: [record] };
  const previous = findRecord(journal, record.id);

  if (isCounted(previous) && previous.cycleId === record.cycleId) {
    return {
      putRecords:
        previous.date === record.date
          ? [{ ...record, sessionNumber: previous.sessionNumber }]
          : insertByDate(selectSiblings(journal, previous), record),
    };
  }

  const joined: CycleUpdate = isCounted(record)
    ? planJoinCycle(journal, record, previous === undefined)
    : { putRecords: [{ ...record, sessionNumber: undefined }] };
  if (!isCounted(previous)) return joined;

  // Joining comes first: if it completes the active cycle, the previous cycle can reopen.
  const cycles = joined.cycles ?? journal.cycles;
  const left = planLeaveCycle({ ...journal, cycles }, previous, record.updatedAt);
  return {
    putRecords: [...joined.putRecords, ...left.putRecords],
    cycles: left.cycles ?? joined.cycles,
  };
}

export function planDeleteRecord(journal: Journal, id: string, now: Timestamp): JournalChange {
  const record = findRecord(journal, id);
  const cycleUpdate = isCounted(record) ? planLeaveCycle(journal, record, now) : {};
  return { ...cycleUpdate, deleteRecordIds: [id] };
}
