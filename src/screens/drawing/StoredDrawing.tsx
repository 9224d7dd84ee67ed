import { useEffect, useState } from 'react';
import { Image, StyleSheet } from 'react-native';

import { useErrorDescriber } from '../../bootstrap/use-error-handler';
import type { Base64Png } from '../../core/drawings';
import { useJournalStore } from '../../journal/use-journal';
import { SIZE } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { EmptyState, LoadingState } from '../../ui/EmptyState';
import { SketchFrame } from './SketchFrame';

type ReadResult = { png: Base64Png } | { errorMessage: string };

const MISSING_MESSAGE = 'It was not found on this phone. A backup may still have it.';
const UNREADABLE_MESSAGE = 'If trying again does not help, restart the app.';

export function StoredDrawing({ drawingId }: { drawingId: string }) {
  const [retryCount, setRetryCount] = useState(0);
  return (
    <DrawingLoader
      key={`${drawingId}:${retryCount}`}
      drawingId={drawingId}
      onRetry={() => setRetryCount(retryCount + 1)}
    />
  );
}

function DrawingLoader({ drawingId, onRetry }: { drawingId: string; onRetry(): void }) {
  const { readDrawingPng } = useJournalStore();
  const describeError = useErrorDescriber();
  const [result, setResult] = useState<ReadResult>();

  useEffect(() => {
    readDrawingPng(drawingId).then(
      (png) => setResult(png === undefined ? { errorMessage: MISSING_MESSAGE } : { png }),
      (error: unknown) => setResult({ errorMessage: describeError(error, UNREADABLE_MESSAGE) }),
    );
  }, [describeError, drawingId, readDrawingPng]);

  if (result && 'errorMessage' in result) {
    return (
      <EmptyState icon="image" title="Could not load the drawing" message={result.errorMessage}>
        <Button variant="secondary" label="Try again" onPress={onRetry} />
      </EmptyState>
    );
  }
  return (
    <SketchFrame style={styles.frame}>
      {result ? (
        <Image
          accessible
          aria-label="Drawing"
          source={{ uri: `data:image/png;base64,${result.png}` }}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <LoadingState label="Loading the drawing" />
      )}
    </SketchFrame>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', maxWidth: SIZE.dialogWidth, alignSelf: 'center' },
});
