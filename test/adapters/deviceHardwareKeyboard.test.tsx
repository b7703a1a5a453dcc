import { act, render } from '@testing-library/react-native';
import { EventEmitter } from 'expo';
import { Platform } from 'react-native';

import { createDeviceHardwareKeyboard } from '../../services/adapters/deviceHardwareKeyboard';
import { getKeyCommand } from '../../services/domain/keyCommand';

const mockNativeModule = Object.assign(new EventEmitter(), {
  startListening: jest.fn(),
  stopListening: jest.fn(),
});
let mockIsInstalled = true;

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireNativeModule: () => mockNativeModule,
  requireOptionalNativeModule: () => (mockIsInstalled ? mockNativeModule : null),
}));

beforeEach(() => {
  jest.clearAllMocks();
  mockIsInstalled = true;
  // The library warns about each key code that it has no name for, such as a numpad key.
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
});

function renderListener() {
  const commands = [];
  const { KeyListener } = createDeviceHardwareKeyboard();
  return {
    commands,
    ...render(<KeyListener onKeyPress={(event) => commands.push(getKeyCommand(event))} />),
  };
}

/** The payload of ExpoKeyEventModule.swift and ExpoKeyEventView.kt; `key` is the platform key code. */
function emitNativeEvent([key, character, modifiers]) {
  const flags = { shiftKey: false, ctrlKey: false, altKey: false, metaKey: false, repeat: false };
  act(() =>
    mockNativeModule.emit('onKeyPress', {
      key,
      character,
      eventType: 'press',
      ...flags,
      ...modifiers,
    }),
  );
}

const TAB_EVENT = { ios: ['43', '\t'], android: ['61', '\t'] };

it.each([
  ['2', { ios: ['31', '2'], android: ['9', '2'] }, { type: 'digit', digit: '2' }],
  ['numpad 7', { ios: ['95', '7'], android: ['151', '7'] }, { type: 'digit', digit: '7' }],
  ['Persian 4', { ios: ['33', '۴'], android: ['11', '۴'] }, { type: 'digit', digit: '4' }],
  ['/', { ios: ['56', '/'], android: ['76', '/'] }, { type: 'separator' }],
  ['Backspace', { ios: ['42', '\b'], android: ['67', ''] }, { type: 'backspace' }],
  ['Tab', TAB_EVENT, { type: 'next' }],
  [
    'Shift+Tab',
    { ios: ['43', '\t', { shiftKey: true }], android: ['61', '\t', { shiftKey: true }] },
    { type: 'previous' },
  ],
  ['Enter', { ios: ['40', '\r'], android: ['66', '\n'] }, { type: 'next' }],
  ['numpad Enter', { ios: ['88', '\r'], android: ['160', '\n'] }, { type: 'next' }],
  ['T', { ios: ['23', 't'], android: ['48', 't'] }, { type: 'today' }],
  ['T on an Arabic layout', { ios: ['23', 'ف'], android: ['48', 'ف'] }, { type: 'today' }],
  [
    'the copy shortcut',
    { ios: ['6', 'c', { metaKey: true }], android: ['31', '', { ctrlKey: true }] },
    { type: 'copy' },
  ],
  ['C alone', { ios: ['6', 'c'], android: ['31', 'c'] }, null],
  [
    'Shift alone',
    { ios: ['225', null, { shiftKey: true }], android: ['59', '', { shiftKey: true }] },
    null,
  ],
  [
    'a digit with Meta',
    { ios: ['31', '2', { metaKey: true }], android: ['9', '2', { metaKey: true }] },
    null,
  ],
])('maps the native event for %s', (_keyName, eventsByPlatform, expectedCommand) => {
  const { commands } = renderListener();
  emitNativeEvent(eventsByPlatform[Platform.OS]);
  expect(commands).toEqual([expectedCommand]);
});

it('restarts the listener after Tab on Android only', () => {
  renderListener();
  emitNativeEvent(TAB_EVENT[Platform.OS]);
  expect(mockNativeModule.startListening).toHaveBeenCalledTimes(
    Platform.select({ ios: 1, android: 2 }),
  );
});

it('stops listening on unmount', () => {
  renderListener().unmount();
  expect(mockNativeModule.stopListening).toHaveBeenCalledTimes(1);
});

it('does not listen where the native module is missing', () => {
  mockIsInstalled = false;
  renderListener();
  expect(mockNativeModule.startListening).not.toHaveBeenCalled();
});
