import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import { press, renderApp } from '../../../test/renderApp';

jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), notificationAsync: jest.fn() }));

async function pick(button, date) {
  await press(button);
  const [picker] = screen.UNSAFE_root.findAll(
    (node) =>
      (node.type === DateTimePickerModal || node.type === DateTimePickerModal.type) && node.props.isVisible,
  );
  await act(async () => picker.props.onConfirm(date));
}

test("a birth chosen with the phone's own pickers leads to Home", async () => {
  await renderApp({ people: [] });
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Aynur');
  await press('Female', 'radio');
  await pick('Pick from a calendar', new Date(1990, 5, 15, 0, 0));
  await pick('Pick from a clock', new Date(2001, 0, 15, 23, 5));
  expect(screen.getByLabelText('Birth date')).toHaveDisplayValue('1990-06-15');
  expect(screen.getByLabelText('Birth time')).toHaveDisplayValue('23:05');

  await press(/^Birth place/);
  await press('Enter coordinates');
  const place = { 'Place name': 'Turpan', Latitude: '42.9', Longitude: '89.2', 'Time zone': 'asia/shanghai' };
  for (const [label, text] of Object.entries(place)) fireEvent.changeText(screen.getByLabelText(label), text);
  await press('Use this place');
  await press('Save and continue');

  expect(await screen.findByText(/^Good \w+, Aynur$/)).toBeOnTheScreen();
  expect(Haptics.notificationAsync).toHaveBeenCalledTimes(1);
});
