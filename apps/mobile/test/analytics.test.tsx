import androidDialog from '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addDays, venueDay } from '@vqc/rules';
import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { BarChart, LineChart } from 'react-native-gifted-charts';
import { newOwner, ok, openApp, tap, type } from './support/app';

jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({
  open: jest.fn(),
}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({}));
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker',
  () => ({}),
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker',
  () => ({}),
);

// The charts never cancel their timers, which would fire in the next test file.
const timers = [];
const startTimer = setTimeout;
globalThis.setTimeout = (...args) => {
  timers.push(startTimer(...args));
  return timers.at(-1);
};
afterAll(() => timers.forEach(clearTimeout));

async function openAnalytics(deltas) {
  const { user, api, venue } = await newOwner({ timeZone: 'Asia/Kolkata' });
  await ok(api.verifyReceipt({ venueId: venue.id, receipt: `stand-in:${venue.id}` }));
  for (const delta of deltas) {
    await ok(api.press(venue, { delta, kind: delta > 0 ? 'in' : 'out', deviceId: 'Tür, Süd' }));
  }
  openApp(`/venues/${venue.id}/analytics`, user);
  return { api, venue, today: venueDay(Date.now(), venue) };
}

async function pickDate(day) {
  const date = new Date(`${day}T12:00:00`);
  if (Platform.OS === 'ios')
    return fireEvent(screen.getByLabelText('Date'), 'valueChange', {}, date);
  androidDialog.open.mockResolvedValue({ action: 'dateSetAction', timestamp: date.getTime() });
  await tap(/^Date, /);
}

test("Export CSV writes the day's table to a file and shares it, and an empty day writes none", async () => {
  const { today } = await openAnalytics([15, -5]);
  await screen.findByText('2 rows');
  await waitFor(() =>
    expect(screen.UNSAFE_getByType(LineChart).props.data).toContainEqual({ value: 15, spacing: 0 }),
  );

  await tap('Export CSV');
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
  const file = new File(Paths.cache, `events-${today}.csv`);
  expect(shareAsync).toHaveBeenCalledWith(
    file.uri,
    expect.objectContaining({ mimeType: 'text/csv' }),
  );
  expect(
    Buffer.from(await file.bytes())
      .toString()
      .split('\r\n'),
  ).toEqual([
    '\uFEFFtimestamp,kind,delta,present_after,device',
    expect.stringMatching(/^[\d-]{10} [\d:]{8},in,15,15,"Tür, Süd"$/),
    expect.stringMatching(/^[\d-]{10} [\d:]{8},out,-5,10,"Tür, Süd"$/),
    '',
  ]);

  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error('No space left on device');
  });
  await tap('Export CSV');
  await screen.findByText(/^The file could not be saved/);

  const empty = addDays(today, -3);
  await pickDate(empty);
  await screen.findByText('Nothing counted');
  await tap('Export CSV');
  await screen.findByText('No data for this period');
  expect(new File(Paths.cache, `events-${empty}.csv`).exists).toBe(false);
  expect(shareAsync).toHaveBeenCalledTimes(1);
});

test('a reset elsewhere appears as a bar and a row, which can be named, printed and shared', async () => {
  const { api, venue } = await openAnalytics([15, -5]);
  await tap('Sessions', 'tab');
  await screen.findByText('No sessions here');
  await ok(api.reset(venue));

  const row = await screen.findByRole('row', { name: /Entries 15, Exits 5, Peak 15$/ });
  await waitFor(() =>
    expect(screen.UNSAFE_getByType(BarChart).props.data).toMatchObject([{ value: 15 }]),
  );
  fireEvent.press(row);
  await screen.findByText('Within capacity');

  await tap('Name and note');
  await type('Name', '<Halloween>');
  await tap('Save');
  await screen.findByRole('heading', { name: '<Halloween>' });

  const html = expect.stringMatching(
    /&#60;Halloween&#62;.*Within capacity.*<svg.*Entries per hour/s,
  );
  await tap('Print');
  expect(printAsync).toHaveBeenCalledWith({ html });
  await tap('Share as PDF');
  expect(printToFileAsync).toHaveBeenCalledWith({ html });
});
