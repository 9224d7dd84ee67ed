import { playHaptic } from '../../device/haptics';
import { canUndo, type SketchAction, type SketchHistory } from '../../drawing/sketch-history';
import { IconButton } from '../../ui/IconButton';

interface HistoryButtonsProps {
  history: SketchHistory;
  onAction(action: SketchAction): void;
}

export function HistoryButtons({ history, onAction }: HistoryButtonsProps) {
  function undoEdit() {
    playHaptic('undo');
    onAction({ type: 'undo' });
  }

  function clearStrokes() {
    playHaptic('delete');
    onAction({ type: 'clear' });
  }

  return (
    <>
      <IconButton
        icon="trash"
        label="Clear"
        isDisabled={history.sketch.strokes.length === 0}
        onPress={clearStrokes}
      />
      <IconButton
        icon="arrow-undo"
        label="Undo"
        isDisabled={!canUndo(history)}
        onPress={undoEdit}
      />
      <IconButton
        icon="arrow-redo"
        label="Redo"
        isDisabled={history.redoStack.length === 0}
        onPress={() => onAction({ type: 'redo' })}
      />
    </>
  );
}
