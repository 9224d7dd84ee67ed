import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { fitCanvasWidth } from '../../drawing/canvas-geometry';
import { SPACING } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Column, Row } from '../../ui/Layout';

/** Height over width. A shorter window has spare room beside the canvas and none below it. */
const MIN_TALL_WINDOW_RATIO = 1.9;
/** A tablet has room below the canvas at any ratio. */
const MIN_TABLET_HEIGHT = 1000;

interface DrawingLayoutProps {
  renderCanvas(width: number): ReactNode;
  toolPanel: ReactNode;
  historyButtons: ReactNode;
  onDone(): void;
}

/** Keeps the controls at the bottom, in thumb reach, and gives the canvas the remaining space. */
export function DrawingLayout({
  renderCanvas,
  toolPanel,
  historyButtons,
  onDone,
}: DrawingLayoutProps) {
  const { bottom } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isTall = height / width >= MIN_TALL_WINDOW_RATIO || height >= MIN_TABLET_HEIGHT;
  const [canvasWidth, setCanvasWidth] = useState(0);

  return (
    <Column
      fill
      gap="xs"
      style={{ paddingBottom: Math.max(bottom, isTall ? SPACING.sm : SPACING.xxs) }}
    >
      <Row fill gap="xs" align="stretch" style={styles.gutters}>
        <Column fill onLayout={(event) => setCanvasWidth(fitCanvasWidth(event.nativeEvent.layout))}>
          <Column
            align="center"
            justify={isTall ? 'center' : 'flex-end'}
            style={StyleSheet.absoluteFill}
          >
            {canvasWidth > 0 && renderCanvas(canvasWidth)}
          </Column>
        </Column>
        {!isTall && (
          <Column gap="xs" justify="flex-end">
            {historyButtons}
            <IconButton icon="checkmark" label="Done" variant="filled" onPress={onDone} />
          </Column>
        )}
      </Row>
      <View style={styles.gutters}>{toolPanel}</View>
      {isTall && (
        <Row gap="xs" style={styles.gutters}>
          {historyButtons}
          <Column fill>
            <Button label="Done" icon="checkmark" onPress={onDone} />
          </Column>
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ gutters: { paddingHorizontal: SPACING.md } });
