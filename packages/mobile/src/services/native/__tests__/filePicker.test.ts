// Tests of the document picker adapter.

import { pick } from '@react-native-documents/picker';
import { filePicker } from '../filePicker';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  pick: jest.fn(async () => [
    { uri: 'content://1', name: 'ride.fit', size: null },
  ]),
}));

it('opens the picker without a type filter', async () => {
  await filePicker.pickFiles({ allowMultiple: true });

  expect(pick).toHaveBeenLastCalledWith({ allowMultiSelection: true });
});

it('resolves to the picked files', async () => {
  expect(await filePicker.pickFiles({ allowMultiple: false })).toEqual([
    { uri: 'content://1', name: 'ride.fit', sizeBytes: null },
  ]);
});

it('resolves to no files when the user cancels', async () => {
  pick.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });

  expect(await filePicker.pickFiles({ allowMultiple: false })).toEqual([]);
});

it('rejects with any other error', async () => {
  pick.mockRejectedValueOnce(new Error('no activity'));

  await expect(filePicker.pickFiles({ allowMultiple: false })).rejects.toThrow(
    'no activity'
  );
});
