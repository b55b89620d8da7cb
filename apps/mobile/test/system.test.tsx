import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { palettes } from '@vqc/ui/palette';
import {
  Appearance,
  BackHandler,
  DeviceEventEmitter,
  Modal,
  Platform,
  StyleSheet,
} from 'react-native';
import { colorScheme } from 'react-native-css';
import { heading, newOwner, ok, openApp, tap, type } from './support/app';

const SCREEN = { x: 0, y: 0, width: 390, height: 844 };
/** Larger than all of a screen's own spacing, so that an inset taken twice stands out. */
const mockInsets = { top: 100, right: 200, bottom: 300, left: 400 };
jest.mock('react-native-safe-area-context', () => ({
  ...require('react-native-safe-area-context/jest/mock').default,
  useSafeAreaInsets: () => mockInsets,
}));

/** The margins and paddings on one side of every native view around an element. */
function clearance(element, side) {
  if (!element) return 0;
  const style = typeof element.type === 'string' && StyleSheet.flatten(element.props.style);
  const own = (style?.[`margin${side}`] ?? 0) + (style?.[`padding${side}`] ?? 0);
  return own + clearance(element.parent, side);
}

/** Jest lays nothing out, so the views around the field are told that they fill the screen. */
async function openKeyboard(field, height) {
  const layout = { persist() {}, nativeEvent: { layout: SCREEN } };
  for (let view = field; view; view = view.parent) {
    if (view.props.behavior) await act(async () => view.children[0].props.onLayout?.(layout));
  }
  const endCoordinates = { screenX: 0, screenY: SCREEN.height - height, width: 390, height };
  const event = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
  await act(async () => DeviceEventEmitter.emit(event, { endCoordinates }));
}

test('screens and the tab bar keep clear of the notch and the home bar, once', async () => {
  const { user, venue } = await newOwner();
  openApp(`/venues/${venue.id}/settings`, user);
  const sides = (element) =>
    ['Top', 'Right', 'Bottom', 'Left'].map(
      (side) => Math.floor(clearance(element, side) / 100) * 100,
    );
  expect(sides(await heading('Settings'))).toEqual(Object.values(mockInsets));
  expect(sides(screen.getByRole('tab', { name: 'Queue' }))).toEqual(Object.values(mockInsets));
  await tap(/^Edit venue/);
  expect(sides(await heading('Edit venue'))).toEqual(Object.values(mockInsets));
});

test("a form's button and a sheet rise above the keyboard", async () => {
  const { user, venue } = await newOwner();
  openApp(`/venues/${venue.id}/edit`, user);
  const save = await screen.findByRole('button', { name: /^Save/ });
  expect(clearance(save, 'Bottom')).toBeLessThan(500);
  await openKeyboard(save, 500);
  await waitFor(() => expect(clearance(save, 'Bottom')).toBeGreaterThanOrEqual(500));
  screen.unmount();

  openApp(`/venues/${venue.id}/counter`, user);
  await screen.findByText('Live');
  await tap('Recount');
  const field = await screen.findByLabelText('People inside');
  const inSheet = () =>
    clearance(field, 'Bottom') - clearance(screen.UNSAFE_getByType(Modal), 'Bottom');
  expect(inSheet()).toBeGreaterThanOrEqual(mockInsets.bottom);
  expect(inSheet()).toBeLessThan(500);
  await openKeyboard(field, 500);
  await waitFor(() => expect(inSheet()).toBeGreaterThanOrEqual(500));
});

test('classes become native styles, with a 16-point rem, and follow dark mode', async () => {
  openApp(null);
  const title = await heading('Count people in');
  expect(title).toHaveStyle({
    fontFamily: 'Pixelify Sans',
    fontSize: 20,
    color: palettes.light.ink,
  });
  await act(async () => colorScheme.set('dark'));
  expect(title).toHaveStyle({ color: palettes.dark.ink });
  await act(async () => colorScheme.set('light'));
});

test('the theme switch sets the appearance of the whole app', async () => {
  const setScheme = jest.spyOn(Appearance, 'setColorScheme');
  const { user, venue } = await newOwner();
  openApp(`/venues/${venue.id}/settings`, user);
  await tap('Dark', 'radio');
  expect(setScheme).toHaveBeenLastCalledWith('dark');
  await tap('System', 'radio');
  expect(setScheme).toHaveBeenLastCalledWith('unspecified');
});

test('a second tap hits neither the same button nor the pad beneath, and a later one does', async () => {
  const { user, api, venue } = await newOwner();
  const reaches = (figures) =>
    waitFor(async () => expect(await ok(api.getVenue(venue))).toMatchObject(figures));
  const touch = (timestamp, pageX = 50) => ({
    timestamp,
    pageX,
    pageY: 600,
    locationX: pageX,
    locationY: 20,
    identifier: 0,
  });
  const press = async (name, nativeEvent, role = 'button') =>
    fireEvent.press(await screen.findByRole(role, { name }), { nativeEvent });
  const land = (...changedTouches) =>
    fireEvent(screen.getByTestId('touch-layer'), 'touchStart', { nativeEvent: { changedTouches } });
  openApp(`/venues/${venue.id}/counter`, user);
  await screen.findByText('Live');
  fireEvent(screen.getByTestId('pad'), 'layout', { nativeEvent: { layout: SCREEN } });

  await tap('Recount');
  await type('People inside', '10');
  await press('Set the count', touch(1000));
  await waitFor(() => expect(screen.queryByLabelText('People inside')).toBeNull());
  land(touch(1150));
  land(touch(1200, 300));
  land(touch(1500));
  land(touch(1550));
  await screen.findByText('7 free');
  await reaches({ present: 13 });

  await tap('Settings', 'tab');
  for (const at of [2000, 2150]) await press('Hardware scanner', touch(at), 'switch');
  expect(screen.getByRole('switch', { name: 'Hardware scanner' })).toBeChecked();
  for (const at of [3000, 3150]) await press('Increase step', touch(at));
  expect(screen.getByLabelText('Step')).toHaveTextContent(/3$/);
});

test('the back button closes a sheet, asks before dropping a form, and ends at the Counter', async () => {
  const handlers = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_name, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  });
  const back = () => act(async () => [...handlers].reverse().some((handler) => handler()));
  const { user, venue } = await newOwner();
  openApp(`/venues/${venue.id}/settings`, user);
  await tap(/^Edit venue/);
  await type('Name', 'Half typed');

  await back();
  await heading('Discard your changes?');
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect(screen.queryByText('Discard your changes?')).toBeNull();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Half typed');

  await back();
  await tap('Discard');
  await heading('Settings');
  await back();
  await screen.findByRole('tab', { name: 'Counter', selected: true });
});
