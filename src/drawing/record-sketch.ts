import { Skia, type SkImage, type SkPicture } from '@shopify/react-native-skia';

import type { Sketch } from '../core/drawings';
import { paintSketch } from './paint-sketch';

/** Records `paintSketch` as a picture for an on-screen `Canvas`. */
export function recordSketch(sketch: Sketch, width: number, inkImage?: SkImage): SkPicture {
  'worklet';
  const recorder = Skia.PictureRecorder();
  paintSketch({ canvas: recorder.beginRecording(), antiAlias: true }, sketch, width, inkImage);
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}
