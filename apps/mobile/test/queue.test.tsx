import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { printAsync } from 'expo-print';
import { Linking } from 'react-native';
import { newOwner, ok, openApp, tap, type } from './support/app';

async function openDoor(page, waiting) {
  const { user, api, venue } = await newOwner();
  const tickets = [];
  while (tickets.length < waiting) tickets.push(await ok(api.issueTicket(venue)));
  openApp(`/venues/${venue.id}/${page}`, user);
  return { api, venue, tickets };
}

const front = (number) =>
  waitFor(() => expect(screen.getByTestId('place-1')).toHaveTextContent(number, { exact: false }));

test('a door calls a group, marks a no-show and takes it back', async () => {
  await openDoor('queue', 5);
  await front('#001');
  await tap(/^Call next group/);
  await front('#004');
  await screen.findByRole('heading', { name: 'Group 1' });

  fireEvent.press(screen.getByTestId('place-1'));
  await tap('Mark no-show');
  await front('#005');
  await tap('Undo');
  await front('#004');
});

test('a door holds the line with a notice, resumes it and calls one ticket', async () => {
  const { api, venue } = await openDoor('queue', 2);
  await tap('Line settings');
  await tap('Hold and notice');
  await type('Notice to guests', 'Rain');
  await tap('Hold the line');
  await screen.findByText('Guests see: Rain');
  expect(await ok(api.getVenue(venue))).toMatchObject({ held: true, notice: 'Rain' });

  await tap('Resume');
  await waitFor(() => expect(screen.queryByText('The line is on hold')).toBeNull());
  fireEvent.press(screen.getByTestId('place-2'));
  await tap('Call this ticket');
  await screen.findByRole('heading', { name: 'Group 1' });
  await front('#001');
});

test("a paper ticket's slip goes to the system's print dialog", async () => {
  await openDoor('queue', 0);
  await tap('Paper ticket');
  await tap('Issue ticket');
  await tap('Print slip');
  const html = expect.stringMatching(/<h1>#001<\/h1>\s*<img/);
  await waitFor(() => expect(printAsync).toHaveBeenCalledWith({ html }));
});

test('a failed print says what to do instead, and a closed dialog says nothing', async () => {
  await openDoor('queue', 0);
  await tap('Paper ticket');
  await tap('Issue ticket');
  const failure = /^Could not print/;

  jest.mocked(printAsync).mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
  await tap('Print slip');
  await expect(screen.findByText(failure, {}, { timeout: 300 })).rejects.toThrow();

  jest.mocked(printAsync).mockRejectedValueOnce({ code: 'ERR_PRINTING_JOB_FAILED' });
  await tap('Print slip');
  expect(await screen.findByText(failure)).toBeOnTheScreen();
});

test('the camera reads QRs only, and one held in view admits once', async () => {
  const { api, venue, tickets } = await openDoor('scan', 1);
  await ok(api.callGroup(venue));
  const camera = await screen.findByTestId('camera');
  expect(camera.props.barcodeScannerSettings).toEqual({ barcodeTypes: ['qr'] });

  const see = () => fireEvent(camera, 'barcodeScanned', { data: tickets[0].token });
  see();
  await screen.findByText('Admit #001');
  see();
  expect(screen.getByText('Admit #001')).toBeOnTheScreen();
  expect((await ok(api.getVenue(venue))).present).toBe(1);
});

test('with the camera denied, Scan offers the settings and manual entry', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const { tickets } = await openDoor('scan', 2);
  await tap('Open settings');
  expect(openSettings).toHaveBeenCalled();
  expect(screen.queryByTestId('camera')).toBeNull();

  await type('Ticket number', '2');
  await type('Last four', tickets[1].token.slice(-4).toLowerCase());
  await tap('Check ticket');
  await screen.findByText('Not called yet, position 2');
  await tap('Admit early');
  await screen.findByText('Admit #002');
});
