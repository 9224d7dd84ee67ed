import { act, screen, userEvent } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter } from 'react-native';

import {
  fillField,
  flushPendingWork,
  launchSignedIn,
  openGameForm,
  pressButton,
} from './support/production-app';

const QUESTION = 'Discard your changes?';

async function pressHardwareBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await flushPendingWork();
}

const expectHome = () => expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();

describe('on an edited form', () => {
  beforeEach(async () => {
    await openGameForm();
    await fillField('Place', 'Riverside');
  });

  test('asks first, and leaves after Discard', async () => {
    await pressHardwareBack();
    expect(screen.getByText(QUESTION)).toBeOnTheScreen();

    await pressButton('Discard');

    expectHome();
  });

  test('closes the question and keeps the text when pressed again', async () => {
    await pressHardwareBack();
    await pressHardwareBack();

    expect(screen.queryByText(QUESTION)).toBeNull();
    expect(screen.getByLabelText('Place')).toHaveDisplayValue('Riverside');
  });

  test('returns from the drawing screen to the form', async () => {
    await pressButton('Draw');

    await pressHardwareBack();

    expect(screen.getByLabelText('Place')).toHaveDisplayValue('Riverside');
  });

  test('skips the form when leaving the saved record', async () => {
    await pressButton('Save');

    await pressHardwareBack();

    expectHome();
  });
});

test('leaves an untouched form without asking', async () => {
  await openGameForm();

  await pressHardwareBack();

  expectHome();
});

test('goes from another tab to Home, then exits', async () => {
  const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation();
  await launchSignedIn();
  await userEvent.press(screen.getByRole('tab', { name: 'Records' }));

  await pressHardwareBack();
  expectHome();
  expect(exitApp).not.toHaveBeenCalled();

  await pressHardwareBack();
  expect(exitApp).toHaveBeenCalledTimes(1);
});
