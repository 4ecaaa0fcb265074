import { expect, jest, test } from '@jest/globals';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { pressControl, renderApp, typeText } from './renderApp';

const isAndroid = Platform.OS === 'android';
const openAndroidPicker = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => undefined);

/** The props of the system picker that is open. */
function getPickerProps() {
  return isAndroid ? openAndroidPicker.mock.lastCall[0] : screen.UNSAFE_getByType(DateTimePicker).props;
}

function expectServerEvent(app, expectedFields) {
  return waitFor(() => expect(app.listServerRecords('events')).toMatchObject([expectedFields]));
}

async function openEditorWithSetting(settingName, optionName) {
  await pressControl('Calendar');
  await pressControl('Calendar options');
  await pressControl('Week and Clock');
  await pressControl(settingName);
  await pressControl(optionName, 'radio');
  // The header's back button is native, so it is not rendered here.
  await act(async () =>
    screen.UNSAFE_root.findAll(
      ({ props }) => props.route?.name === 'DisplaySettings' && props.navigation,
    )[0].props.navigation.goBack(),
  );
  await pressControl('Add event');
  await typeText('Title', 'Vet');
}

test('the time picker follows the clock setting and sets the start', async () => {
  const app = await renderApp();
  await openEditorWithSetting(/^Clock/, /^24-hour/);
  await pressControl('Start time, 11:00');
  expect(getPickerProps()).toMatchObject(isAndroid ? { is24Hour: true } : { locale: 'en-GB' });
  await act(async () => getPickerProps().onValueChange({}, new Date(2025, 0, 15, 16, 30)));
  if (!isAndroid) await pressControl('Done');
  await pressControl('Save');
  await expectServerEvent(app, { start: '2027-03-16T20:30:00.000Z', end: '2027-03-16T21:30:00.000Z' });
});

test('the date picker follows the week start and sets the date', async () => {
  const app = await renderApp();
  await openEditorWithSetting(/^Week starts on/, 'Saturday');
  await pressControl('Start date, Tue 16 Mar');
  if (isAndroid) {
    expect(getPickerProps().firstDayOfWeek).toBe(6);
    await act(async () => getPickerProps().onValueChange({}, new Date(2027, 1, 27, 12)));
  } else {
    // March shows this date only when its weeks start on Saturday.
    await pressControl('Saturday 27 February');
  }
  await pressControl('Save');
  await expectServerEvent(app, { start: '2027-02-27T16:00:00.000Z' });
});

test('a device with a notifier saves a reminder', async () => {
  const notifier = {
    scheduleReminder: jest.fn(async () => undefined),
    cancel: jest.fn(async () => undefined),
  };
  const app = await renderApp({ notifier });
  await pressControl('Add event');
  await typeText('Title', 'Vet');
  await pressControl('Reminder, None');
  await pressControl('30 minutes before', 'radio');
  await pressControl('Save');
  await expectServerEvent(app, { reminderMinutes: 30 });
});

test('a device without a notifier has no Reminder row', async () => {
  await renderApp();
  await pressControl('Add event');
  await screen.findByLabelText('Notes');
  expect(screen.queryByText('Reminder')).toBeNull();
});

test('Return saves the quick line', async () => {
  const app = await renderApp();
  await pressControl('Calendar');
  await typeText('Quick add', 'Vet 3pm', { submitEditing: true });
  await expectServerEvent(app, { title: 'Vet', start: '2027-03-16T19:00:00.000Z' });
});
