import { fireEvent, render, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { I18nextProvider } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { State } from 'react-native-gesture-handler';

import { GRADIENTS } from '@/constants/theme';
import { createI18n } from '@/lib/runtime/i18n';
import {
  advanceTime,
  BAR_TRAVEL,
  dragBar,
  layOutBar,
  runAccessibilityAction,
  swipeBar,
} from '@/test/render-app';

import { SwipeBar } from './swipe-bar';

const i18n = createI18n('en');
const SUCCESS = { isSuccess: true };
const FAILURE = { isSuccess: false, code: 'writeFailed' };
const FULL_DRAG = [{ translationX: BAR_TRAVEL }];

function createBar(onComplete) {
  return (
    <I18nextProvider i18n={i18n}>
      <SwipeBar
        testID="bar"
        label="Slide to park"
        successMessage="Parking started"
        icon="car"
        gradient={GRADIENTS.free}
        onComplete={onComplete}
      />
    </I18nextProvider>
  );
}

async function renderBar(result = SUCCESS) {
  const onComplete = jest.fn(async () => result);
  render(createBar(onComplete));
  layOutBar('bar');
  await advanceTime(0);
  return onComplete;
}

test.each([
  [0.84, 0],
  [0.86, 1],
])('a release at %d of the travel completes %d times', async (fraction, expectedCount) => {
  const onComplete = await renderBar();
  await swipeBar('bar', fraction);
  expect(onComplete).toHaveBeenCalledTimes(expectedCount);
});

test.each([
  ['a short fast flick', [{ translationX: 90, velocityX: 9000 }], State.END],
  ['a right-to-left drag', [{ translationX: -BAR_TRAVEL }], State.END],
  ['a drag to the end and back', [...FULL_DRAG, { translationX: 40 }], State.END],
  ['a full drag that the system cancels', FULL_DRAG, State.CANCELLED],
])('%s does nothing', async (_, events, finalState) => {
  const onComplete = await renderBar();
  await dragBar('bar', events, finalState);
  expect(onComplete).not.toHaveBeenCalled();
});

test('a second swipe is ignored while the command is pending', async () => {
  const onComplete = await renderBar(new Promise(() => {}));
  await swipeBar('bar');
  await swipeBar('bar');
  expect(onComplete).toHaveBeenCalledTimes(1);
});

test('a failure shows its reason', async () => {
  await renderBar(FAILURE);
  await swipeBar('bar');
  expect(screen.getByRole('alert')).toHaveTextContent(/Could not save/);
});

test('a failure unlocks the bar', async () => {
  const onComplete = await renderBar(FAILURE);
  await swipeBar('bar');
  await swipeBar('bar');
  expect(onComplete).toHaveBeenCalledTimes(2);
});

test('the latest callback is the one called', async () => {
  await renderBar();
  const latestCallback = jest.fn(async () => SUCCESS);
  screen.rerender(createBar(latestCallback));
  await advanceTime(0);
  await swipeBar('bar');
  expect(latestCallback).toHaveBeenCalledTimes(1);
});

test('the threshold follows a change of width', async () => {
  const onComplete = await renderBar();
  layOutBar('bar', 700);
  await dragBar('bar', FULL_DRAG);
  expect(onComplete).not.toHaveBeenCalled();
});

test('haptics mark the grab and one threshold crossing', async () => {
  await renderBar();
  await dragBar('bar', [{ translationX: 100 }, { translationX: 280 }, { translationX: 290 }]);
  expect(Haptics.impactAsync.mock.calls).toEqual([['light'], ['medium']]);
});

test.each([
  ['success', SUCCESS],
  ['error', FAILURE],
])('the result plays the %s haptic', async (expectedType, result) => {
  await renderBar(result);
  await swipeBar('bar');
  expect(Haptics.notificationAsync.mock.calls).toEqual([[expectedType]]);
});

test.each([
  ['Parking started', SUCCESS],
  ['Could not save. Free up some storage and try again.', FAILURE],
])('the accessibility action announces "%s"', async (expectedMessage, result) => {
  await renderBar(result);
  await runAccessibilityAction(screen.getByRole('button', { name: 'Slide to park' }), 'activate');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(expectedMessage);
});

test("VoiceOver's double tap completes the swipe", async () => {
  const onComplete = await renderBar();
  fireEvent(screen.getByRole('button', { name: 'Slide to park' }), 'accessibilityTap');
  await advanceTime(0);
  expect(onComplete).toHaveBeenCalledTimes(1);
});
