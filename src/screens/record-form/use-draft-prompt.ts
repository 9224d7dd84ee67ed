import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useErrorHandler } from '../../bootstrap/use-error-handler';
import type { Draft } from '../../core/draft';
import { formatTimestamp, joinMetadata } from '../../core/format';
import { LONG_TYPE_LABELS } from '../../core/record-labels';
import type { DraftStore } from '../../db/draft-store';
import { useAccountStores, useJournalState } from '../../journal/use-journal';
import { useDialog } from '../../ui/DialogProvider';

/** Returns `askToResume`. Only Discard deletes the draft. */
export function useDraftPrompt() {
  const { choose } = useDialog();
  return async (draftStore: DraftStore, draft: Draft) => {
    const answer = await choose<'resume' | 'discard' | undefined>({
      title: 'Resume unsaved record?',
      message: joinMetadata([LONG_TYPE_LABELS[draft.recordType], formatTimestamp(draft.updatedAt)]),
      choices: [
        { label: 'Resume', value: 'resume' },
        { label: 'Discard', value: 'discard', variant: 'dangerOutline' },
        { label: 'Later', value: undefined, variant: 'plain' },
      ],
    });
    if (answer === 'discard') await draftStore.remove();
    return answer;
  };
}

/** Offers the stored draft once the account's journal has loaded. */
export function useLaunchDraftPrompt(): void {
  const draftStore = useAccountStores()?.draftStore;
  const isJournalReady = useJournalState().status === 'ready';
  const pathname = usePathname();
  const askToResume = useDraftPrompt();
  const handleError = useErrorHandler();

  const offerDraft = useEffectEvent(async (store: DraftStore, draft: Draft | undefined) => {
    const hasAccountChanged = store !== draftStore;
    // A form opened by a link asks for itself.
    if (!draft || hasAccountChanged || pathname.startsWith('/form/')) return;
    if ((await askToResume(store, draft)) === 'resume') router.navigate('/form/draft');
  });

  useEffect(() => {
    if (!draftStore || !isJournalReady) return;
    draftStore
      .read()
      .then((draft) => offerDraft(draftStore, draft))
      .catch((error) => handleError(error, 'Could not open your unsaved record'));
  }, [draftStore, isJournalReady, handleError]);
}
