import { randomUUID } from 'node:crypto';

import { applyChange, EMPTY_JOURNAL, type Journal } from '../../../src/core/journal';
import type { PickedFile } from '../../../src/device/device-types';
import { generateCsvChunks } from '../../../src/spreadsheet/export-csv';
import {
  createDefaultChoices,
  resolveSettings,
  type ImportChoices,
} from '../../../src/spreadsheet/import-settings';
import { buildImportChange, planImport } from '../../../src/spreadsheet/plan-import';
import { readSheet } from '../../../src/spreadsheet/read-sheet';

type FileContent = string | Uint8Array;

export function createPickedFile(content: FileContent): PickedFile {
  const bytes = Buffer.from(content);
  return {
    name: 'tennis.csv',
    sizeBytes: bytes.length,
    readBytes: async (offset, length) => bytes.subarray(offset, offset + length),
  };
}

export function exportCsv(journal: Journal): string {
  return [...generateCsvChunks(journal)].join('');
}

export async function inspectCsv(content: FileContent, choices: Partial<ImportChoices> = {}) {
  const sheet = await readSheet(createPickedFile(content));
  return { sheet, ...resolveSettings(sheet, { ...createDefaultChoices(sheet), ...choices }) };
}

/** Returns the import's plan and the journal after it. */
export async function importCsv(
  content: FileContent,
  { journal = EMPTY_JOURNAL, ...choices }: Partial<ImportChoices> & { journal?: Journal } = {},
) {
  const { sheet, settings, questions } = await inspectCsv(content, choices);
  if (!settings) throw new Error(`Unanswered questions: ${JSON.stringify(questions)}`);
  const plan = await planImport({ sheet, settings, journal, generateId: randomUUID });
  return { ...plan, journal: applyChange(journal, buildImportChange(journal, plan.newRecords)) };
}
