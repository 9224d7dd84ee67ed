import { router } from 'expo-router';
import { useEffect, useState } from 'react';

import { useErrorHandler } from '../../bootstrap/use-error-handler';
import type { EditorContent } from '../../core/editor-content';
import { validateRecordForm, type RecordFormValues } from '../../core/record-form';
import { saveRecord } from '../../journal/save-record';
import { STORAGE_FAILURE_MESSAGE } from '../../journal/use-commit';
import { useJournalStore } from '../../journal/use-journal';
import { useDiscardGuard } from '../../navigation/use-discard-guard';
import { useForm } from '../../ui/use-form';
import { useCycleOffer } from './use-cycle-offer';
import { useDraftSync } from './use-draft-sync';
import { useSketchSession } from './use-sketch-session';

export function useRecordEditor(initialContent: EditorContent, isResumed: boolean) {
  const journalStore = useJournalStore();
  const handleError = useErrorHandler();
  const cycleOffer = useCycleOffer(initialContent);
  const sketchSession = useSketchSession(initialContent.sketch);
  const [isSaved, setIsSaved] = useState(false);
  const { sketch } = sketchSession;

  const form = useForm<RecordFormValues>({
    initialValues: initialContent.values,
    validate: (values) => validateRecordForm(initialContent.type, values),
    async onSubmit(values, { setFieldValue }) {
      // A player who filled in the offer and pressed Save expects the cycle as well.
      const cycleId = cycleOffer.isEdited ? await cycleOffer.createCycle() : values.cycleId;
      if (cycleId === undefined) return;
      await setFieldValue('cycleId', cycleId);
      try {
        await saveRecord(journalStore, {
          ...initialContent,
          values: { ...values, cycleId },
          sketch,
        });
        setIsSaved(true);
      } catch (error) {
        handleError(error, STORAGE_FAILURE_MESSAGE);
      }
    },
  });

  const isDrawing = sketchSession.padProps !== undefined;
  const isEdited =
    isResumed || form.dirty || cycleOffer.isEdited || sketch !== initialContent.sketch;
  const hasUnsavedChanges = isEdited && !isSaved;
  const content = { ...initialContent, values: form.values, sketch };
  const removeDraft = useDraftSync(content, hasUnsavedChanges || isDrawing, isDrawing);
  // The drawing screen has its own guard.
  useDiscardGuard(hasUnsavedChanges && !isDrawing, removeDraft);

  // In an effect, so that the guard is off before the navigation starts.
  useEffect(() => {
    if (isSaved) router.dismissTo(`/record/${initialContent.id}`);
  }, [isSaved, initialContent.id]);

  return { form, cycleOffer, ...sketchSession };
}
