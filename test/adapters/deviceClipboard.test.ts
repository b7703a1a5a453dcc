import { setStringAsync } from 'expo-clipboard';

import { deviceClipboard } from '../../services/adapters/deviceClipboard';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

it('passes the text to setStringAsync', async () => {
  setStringAsync.mockResolvedValue(true);
  await deviceClipboard.write('7;4');
  expect(setStringAsync).toHaveBeenCalledWith('7;4');
});

it('rejects when setStringAsync returns false', async () => {
  setStringAsync.mockResolvedValue(false);
  await expect(deviceClipboard.write('7;4')).rejects.toThrow('returned false');
});
