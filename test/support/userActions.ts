import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime } from './renderApp';
import { createPickedFile } from '../fakes/fakeAdapters';

/** A sheet or dialog can repeat the name of a button under it; the last match is the topmost. */
export function getButton(name) {
  return screen.getAllByRole('button', { name }).at(-1);
}

async function fireAndSettle(element, eventName, ...eventData) {
  fireEvent(element, eventName, ...eventData);
  await advanceTime(0);
}

export async function pressButtons(...names) {
  for (const name of names) await fireAndSettle(getButton(name), 'press');
}

export function longPressButton(name) {
  return fireAndSettle(getButton(name), 'longPress');
}

export function selectOption(name) {
  return fireAndSettle(screen.getByRole('radio', { name }), 'press');
}

export function togglePreterm() {
  return fireAndSettle(screen.getByRole('switch', { name: 'Preterm' }), 'press');
}

export function fillField(label, text) {
  return fireAndSettle(screen.getByLabelText(label), 'changeText', text);
}

export function performAccessibilityAction(buttonName, actionName) {
  const button = getButton(buttonName);
  expect(button.props.accessibilityActions).toContainEqual(
    expect.objectContaining({ name: actionName }),
  );
  return fireAndSettle(button, 'accessibilityAction', { nativeEvent: { actionName } });
}

/** Runs the tap gesture of each keypad key. */
export async function pressKeys(...keyNames) {
  for (const keyName of keyNames)
    act(() => fireGestureHandler(getByGestureTestId(`key-${keyName}`)));
  await advanceTime(0);
}

/** Presses the digits in `text` and skips its other characters. */
export function typeDigits(text) {
  return pressKeys(...text.replace(/\D/g, ''));
}

/** Enters the dates whose borrow-30 age is 7;4;12. */
export function enterExampleDates() {
  return typeDigits('20/03/2018 02/08/2025');
}

export async function addTestDate(text) {
  await pressButtons('+ Test date');
  await typeDigits(text);
}

export async function navigateBack() {
  act(() => router.back());
  await advanceTime(0);
}

export async function changeSetting(optionName) {
  await pressButtons('Settings');
  await selectOption(optionName);
  await navigateBack();
}

export function openCase(code) {
  return pressButtons('Cases', new RegExp(`^${code},`));
}

export async function saveCase(code, submitButtonName = 'Save case') {
  await pressButtons('Save case');
  await fillField('Code or initials', code);
  await pressButtons(submitButtonName);
}

export function pickImportText({ files }, text) {
  files.pickedFile = createPickedFile(text);
  return pressButtons(/^Import JSON/);
}

export function expectText(text) {
  expect(screen.getAllByText(text, { includeHiddenElements: true })).not.toHaveLength(0);
}

export function expectNoText(text) {
  expect(screen.queryAllByText(text, { includeHiddenElements: true })).toHaveLength(0);
}
