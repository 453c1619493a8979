import { act, fireEvent, screen } from '@testing-library/react-native';
import { Magnetometer } from 'expo-sensors';
import { press, renderApp } from '../../../test/renderApp';
import { watchHeading } from '../../services/device/heading';

/** Microteslas along the phone's right (x) and top (y), as expo-sensors reports them. */
const sense = (x, y) => Magnetometer.addListener.mock.lastCall[0]({ x, y, z: -40, timestamp: 0 });

test.each([
  ['ahead', 0, 30, 0],
  ['on the left', -30, 0, 90],
  ['behind', 0, -30, 180],
  ['on the right', 30, 0, 270],
])('with north %s the heading follows', (_, x, y, degrees) => {
  const onHeading = jest.fn();
  watchHeading(onHeading);
  sense(0, 0);
  sense(x, y);
  expect(onHeading.mock.calls).toEqual([[degrees]]);
});

test('a needle that trembles about north never swings through south', () => {
  const headings = [];
  watchHeading((degrees) => headings.push(Math.min(degrees, 360 - degrees)));
  for (const x of [1, -1, 2, -2, 1]) sense(x, 30);
  expect(Math.max(...headings)).toBeLessThan(5);
});

test('the compass gives the facing for the chart, and stops when the screen is left', async () => {
  await renderApp();
  await press('Charts', 'tab');
  await press('Feng shui');
  await screen.findByText(/Hold the phone flat/);
  await act(async () => sense(0, -30));
  await press('Use this direction');
  expect(screen.getByLabelText('Facing, in degrees')).toHaveDisplayValue('180');
  await act(async () => fireEvent.changeText(screen.getByLabelText('Year built'), '2010'));
  expect(await screen.findByText('Flying Star chart')).toBeOnTheScreen();

  await press('Back');
  expect(Magnetometer.addListener.mock.results.at(-1).value.remove).toHaveBeenCalled();
});
