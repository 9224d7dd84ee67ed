import { useState } from 'react';

import type { Sketch } from '../../core/drawings';
import { DEFAULT_TOOL_SETTINGS, getStrokeStyle } from '../../drawing/tool-settings';
import { ScreenFrame } from '../../ui/Screen';
import { DrawingCanvas } from './DrawingCanvas';
import { DrawingHeader } from './DrawingHeader';
import { DrawingLayout } from './DrawingLayout';
import { HistoryButtons } from './HistoryButtons';
import { TOOL_HINTS } from './tool-labels';
import { ToolPanel } from './ToolPanel';
import { useBackGuard } from './use-back-guard';
import { useSketchHistory } from './use-sketch-history';

interface DrawingScreenProps {
  /** Read once, on mount. */
  initialSketch: Sketch | undefined;
  /** Called after every stroke, undo, redo, clear and background change. */
  onChange(sketch: Sketch): void;
  /** `sketch` may have no strokes. */
  onDone(sketch: Sketch): void;
  onCancel(): void;
}

export function DrawingScreen({ initialSketch, onChange, onDone, onCancel }: DrawingScreenProps) {
  const { history, hasEditedStrokes, dispatchAction, addStroke } = useSketchHistory(
    initialSketch,
    onChange,
  );
  const [settings, setSettings] = useState(DEFAULT_TOOL_SETTINGS);
  const { sketch } = history;
  useBackGuard(hasEditedStrokes, onCancel);

  return (
    <ScreenFrame>
      <DrawingHeader
        hint={TOOL_HINTS[settings.tool]}
        background={sketch.background}
        onBackgroundChange={(background) => dispatchAction({ type: 'setBackground', background })}
        onCancel={onCancel}
      />
      <DrawingLayout
        renderCanvas={(width) => (
          <DrawingCanvas
            sketch={sketch}
            width={width}
            strokeStyle={getStrokeStyle(settings)}
            onStroke={addStroke}
          />
        )}
        toolPanel={<ToolPanel settings={settings} onChange={setSettings} />}
        historyButtons={<HistoryButtons history={history} onAction={dispatchAction} />}
        onDone={() => onDone(sketch)}
      />
    </ScreenFrame>
  );
}
