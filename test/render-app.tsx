import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { App } from '@/app/app';

import { convertMinutesToMs } from './builders';
import { createTestDevice, launchOnDevice, setForeground } from './launch-process';

const BAR_WIDTH = 368;
/** The bar's width less the thumb's. */
export const BAR_TRAVEL = 300;
/** Long enough for the first fix, the navigators and the fonts. */
const SETTLE_MS = 400;

export const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function renderOnDevice(device) {
  const appProcess = await launchOnDevice(device);
  render(<App runtime={appProcess.runtime} />);
  await advanceTime(0);
  await advanceTime(SETTLE_MS);
  return appProcess;
}

export function renderApp(data, deviceOverrides) {
  return renderOnDevice(createTestDevice(data, deviceOverrides));
}

export function relaunchApp({ device, stopProcess }) {
  screen.unmount();
  stopProcess();
  return renderOnDevice(device);
}

/** Leaves the app in the background for `minutes`, then returns to it. */
export async function leaveApp(device, minutes = 0) {
  await act(() => setForeground(device, false));
  await advanceTime(convertMinutesToMs(minutes));
  await act(() => setForeground(device, true));
}

export async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
}

export const pressButton = (name) => pressControl('button', name);

export async function openTab(name) {
  await pressControl('tab', name);
  await advanceTime(SETTLE_MS);
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}

/** Turns the picker wheel `label` to the option `optionLabel`. */
export async function pickOption(label, optionLabel) {
  const picker = screen
    .UNSAFE_getAllByType('RNCPicker')
    .find(({ props }) => props.accessibilityLabel === label);
  const newIndex = picker.props.items.findIndex(
    (item) => item.label.replace(/\s/g, ' ') === optionLabel,
  );
  if (newIndex < 0) throw new Error(`The picker "${label}" has no option "${optionLabel}".`);
  fireEvent(picker, 'change', {
    nativeEvent: { newIndex, newValue: picker.props.items[newIndex].value },
  });
  await advanceTime(0);
}

export async function runAccessibilityAction(element, actionName) {
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime(0);
}

export function layOutBar(testId, width = BAR_WIDTH) {
  fireEvent(screen.getByTestId(testId), 'layout', { nativeEvent: { layout: { width } } });
}

/** Drags a bar's thumb through the pan `events` and ends the gesture in `finalState`. */
export async function dragBar(testId, events, finalState = State.END) {
  await act(async () => {
    fireGestureHandler(getByGestureTestId(testId), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX: 0 },
      ...events,
      { ...events.at(-1), state: finalState },
    ]);
    await jest.advanceTimersByTimeAsync(0);
  });
}

export async function swipeBar(testId, fraction = 1) {
  layOutBar(testId);
  await dragBar(testId, [{ translationX: BAR_TRAVEL * fraction }]);
  await advanceTime(0);
}

export const getMapProps = () =>
  screen.getAllByTestId('map', { includeHiddenElements: true }).at(-1).props.map;
