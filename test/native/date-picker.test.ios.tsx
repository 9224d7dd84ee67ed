import { fireEvent, render, screen } from '@testing-library/react-native';

import { NativeDateTimePicker } from '../../src/device/NativeDateTimePicker';
import { openGameForm, pressButton, readStoredRecords } from './support/production-app';

const queryPicker = () => screen.UNSAFE_queryByType('RNDateTimePicker');

async function pickValue(label, localDateTime) {
  await pressButton(label);
  fireEvent(queryPicker(), 'change', { nativeEvent: { timestamp: Date.parse(localDateTime) } });
  await pressButton('Done');
}

test('saves the date and time picked in the popovers', async () => {
  await openGameForm();

  await pickValue('Date', '2027-02-28T12:00');
  await pickValue('Start time', '2027-03-15T07:05');
  await pressButton('Save');

  expect(await readStoredRecords()).toMatchObject([{ date: '2027-02-28', startTime: '07:05' }]);
});

test.each([
  ['Date', 'inline', '2027-03-15T12:00'],
  ['Start time', 'spinner', '2027-03-15T18:00'],
])("%s shows the %s picker on the field's value until Done", async (label, displayIOS, value) => {
  await openGameForm();

  await pressButton(label);
  expect(queryPicker().props).toMatchObject({ displayIOS, date: Date.parse(value) });

  await pressButton('Done');
  expect(queryPicker()).toBeNull();
});

test('fills an empty field with the time that the picker starts on', async () => {
  const onChange = jest.fn();
  const props = { mode: 'time', label: 'Start time', value: '', colorScheme: 'light', onChange };
  render(<NativeDateTimePicker {...props} />);

  await pressButton('Start time');

  expect(onChange).toHaveBeenCalledWith('18:20');
});
