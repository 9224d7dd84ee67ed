import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import { useErrorHandler } from '../../bootstrap/use-error-handler';
import { getTimestamp } from '../../core/dates';
import { toDraft, type EditorContent } from '../../core/editor-content';
import { useDraftStore } from '../../journal/use-journal';

const FAILURE_MESSAGE = 'Could not keep a draft of this record. Save it before you leave.';

/**
 * Mirrors `content` to the draft while `isEnabled`: shortly after typing, and at once when
 * `isDrawing`, the sketch or the app state changes. Returns `removeDraft`.
 */
export function useDraftSync(
  content: EditorContent,
  isEnabled: boolean,
  isDrawing: boolean,
): () => Promise<void> {
  const draftStore = useDraftStore();
  const handleError = useErrorHandler();
  const handleFailure = (error: unknown) => handleError(error, FAILURE_MESSAGE);
  const removeDraft = () => draftStore.remove().catch(handleFailure);

  const scheduleSync = useEffectEvent(() => {
    if (isEnabled) draftStore.scheduleWrite(() => toDraft(content, getTimestamp()));
    else void removeDraft();
  });
  const flushDraft = useEffectEvent(() => draftStore.flush().catch(handleFailure));

  useEffect(() => {
    scheduleSync();
  }, [content.values, content.sketch, isEnabled]);

  useEffect(() => {
    void flushDraft();
  }, [content.sketch, isDrawing]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => flushDraft());
    return () => subscription.remove();
  }, []);

  return removeDraft;
}
