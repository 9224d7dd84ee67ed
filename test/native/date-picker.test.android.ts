import { NativeModules } from 'react-native';

import { openGameForm, pressButton, readStoredRecords } from './support/production-app';

const { RNCDatePicker, RNCTimePicker } = NativeModules;

function mockDialogResult(picker, action, localDateTime) {
  picker.open.mockResolvedValueOnce({ action, timestamp: Date.parse(localDateTime) });
}

beforeEach(openGameForm);

test('saves the date and time picked in the system dialogs', async () => {
  mockDialogResult(RNCDatePicker, 'dateSetAction', '2027-02-28T12:00');
  mockDialogResult(RNCTimePicker, 'timeSetAction', '2027-03-15T07:05');

  await pressButton('Date');
  await pressButton('Start time');
  await pressButton('Save');

  expect(await readStoredRecords()).toMatchObject([{ date: '2027-02-28', startTime: '07:05' }]);
});

test("opens the dialog on the field's value", async () => {
  mockDialogResult(RNCTimePicker, 'dismissedAction');

  await pressButton('Start time');

  expect(RNCTimePicker.open.mock.lastCall[0].value).toBe(Date.parse('2027-03-15T18:00'));
});

test('keeps the date when the dialog is dismissed', async () => {
  mockDialogResult(RNCDatePicker, 'dismissedAction');

  await pressButton('Date');
  await pressButton('Save');

  expect(await readStoredRecords()).toMatchObject([{ date: '2027-03-15' }]);
});
