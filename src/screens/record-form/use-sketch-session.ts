import { useState } from 'react';
import { Keyboard } from 'react-native';

import type { Sketch } from '../../core/drawings';
import { omitEmptySketch } from '../../core/editor-content';

/** The editor's sketch, and the props of the drawing screen while it is open. */
export function useSketchSession(initialSketch: Sketch | undefined) {
  const [sketch, setSketch] = useState(initialSketch);
  const [session, setSession] = useState<{ sketchOnEntry: Sketch | undefined }>();

  function openPad() {
    Keyboard.dismiss();
    setSession({ sketchOnEntry: sketch });
  }

  function closePad(finalSketch: Sketch | undefined) {
    setSketch(omitEmptySketch(finalSketch));
    setSession(undefined);
  }

  const padProps = session && {
    initialSketch: session.sketchOnEntry,
    onChange: setSketch,
    onDone: closePad,
    onCancel: () => closePad(session.sketchOnEntry),
  };

  return { sketch, padProps, openPad, removeSketch: () => setSketch(undefined) };
}
