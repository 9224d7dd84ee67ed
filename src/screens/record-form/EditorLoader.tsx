import { useEffect, useEffectEvent, useState } from 'react';

import { useErrorHandler } from '../../bootstrap/use-error-handler';
import { parseDraft, type EditorContent } from '../../core/editor-content';
import { useDraftStore, useJournal } from '../../journal/use-journal';
import { goBack } from '../../navigation/go-back';
import { LoadingScreen } from '../fallback/LoadingScreen';
import { RecordEditor, type RecordEditorProps } from './RecordEditor';
import { useDraftPrompt } from './use-draft-prompt';

interface EditorLoaderProps {
  /** Omit to open the stored draft without asking. */
  loadContent?(): Promise<EditorContent>;
}

/** Opens the editor. An account has one draft, so an existing one is resumed or discarded first. */
export function EditorLoader({ loadContent }: EditorLoaderProps) {
  const journal = useJournal();
  const draftStore = useDraftStore();
  const askToResume = useDraftPrompt();
  const handleError = useErrorHandler();
  const [editorProps, setEditorProps] = useState<RecordEditorProps>();

  const loadEditorProps = useEffectEvent(async (): Promise<RecordEditorProps | undefined> => {
    try {
      const draft = await draftStore.read();
      if (draft) {
        const answer = loadContent ? await askToResume(draftStore, draft) : 'resume';
        if (answer === undefined) return undefined;
        if (answer === 'resume')
          return { initialContent: parseDraft(journal, draft), isResumed: true };
      }
      return loadContent && { initialContent: await loadContent(), isResumed: false };
    } catch (error) {
      handleError(error, 'Could not open the record. Try again.');
      return undefined;
    }
  });

  useEffect(() => {
    let isMounted = true;
    void loadEditorProps().then((props) => {
      if (props) setEditorProps(props);
      else if (isMounted) goBack();
    });
    return () => {
      isMounted = false;
    };
  }, []);

  return editorProps ? <RecordEditor {...editorProps} /> : <LoadingScreen />;
}
