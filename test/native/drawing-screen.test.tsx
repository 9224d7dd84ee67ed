import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { router, Stack } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { DrawingScreen } from '../../src/screens/drawing/DrawingScreen';
import { DialogProvider } from '../../src/ui/DialogProvider';
import { ToastProvider } from '../../src/ui/ToastProvider';
import { buildStroke } from './drawing-pixels';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => undefined),
}));

const SKETCH = { background: 'court', strokes: [buildStroke('pen', [0, 0])] };

function Layout() {
  return (
    <ToastProvider>
      <DialogProvider>
        <Stack screenOptions={{ headerShown: false }} />
      </DialogProvider>
    </ToastProvider>
  );
}

async function openDrawingScreen() {
  const callbacks = { onChange: jest.fn(), onDone: jest.fn(), onCancel: jest.fn() };
  renderRouter({
    _layout: Layout,
    index: () => null,
    form: () => <DrawingScreen initialSketch={SKETCH} {...callbacks} />,
  });
  await act(async () => router.push('/form'));
  return callbacks;
}

const pressButton = (name) =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));
const goBack = () => act(async () => router.back());

test('back cancels at once when no stroke has changed', async () => {
  const { onCancel } = await openDrawingScreen();

  await goBack();

  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(screen).toHavePathname('/form');
});

test.each([
  ['Keep drawing', 0],
  ['Discard', 1],
])('back after an edit asks first, and "%s" cancels %d times', async (answer, expectedCount) => {
  const { onCancel } = await openDrawingScreen();
  await pressButton('Clear');

  await goBack();
  expect(onCancel).not.toHaveBeenCalled();
  await pressButton(answer);

  expect(onCancel).toHaveBeenCalledTimes(expectedCount);
});

test("the native screen's swipe-back gesture is off", async () => {
  await openDrawingScreen();

  const nativeScreens = screen.root.findAll((node) => node.type === 'RNSScreen');

  expect(nativeScreens.at(-1).props.gestureEnabled).toBe(false);
});

test.each([
  ['Undo', ImpactFeedbackStyle.Light],
  ['Clear', ImpactFeedbackStyle.Medium],
])('%s plays a %s haptic', async (buttonName, expectedStyle) => {
  await openDrawingScreen();

  await pressButton(buttonName);

  expect(impactAsync).toHaveBeenLastCalledWith(expectedStyle);
});

test('the canvas takes the largest size that fits its area', async () => {
  await openDrawingScreen();
  const canvasArea = screen.root.findAll((node) => node.props.onLayout !== undefined).at(-1);

  fireEvent(canvasArea, 'layout', { nativeEvent: { layout: { width: 358, height: 450 } } });

  expect(screen.getByRole('img', { name: 'Drawing canvas' })).toHaveStyle({ width: 300 });
});
