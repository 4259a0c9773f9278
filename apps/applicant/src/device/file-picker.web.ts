import { fail, succeed } from '@voter/client';
import type { FilePicker, FileSource } from './device';
import { MAX_PICKED_FILE_BYTES } from './photo-settings';

export const picker: FilePicker = {
  async pickFile(source) {
    const file = await openFileDialog(source);
    if (!file) return fail('cancelled');
    if (file.size > MAX_PICKED_FILE_BYTES) return fail('file_too_large');
    return file
      .arrayBuffer()
      .then((buffer) => succeed(new Uint8Array(buffer)))
      .catch(() => fail('unreadable_file'));
  },
  recoverPhoto: null,
};

// expo-image-picker's web version judges a file by its name, and rejects a photo with a wrong one.
function openFileDialog(source: FileSource): Promise<File | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  input.hidden = true;
  if (source !== 'files') input.accept = 'image/*';
  if (source === 'camera') input.setAttribute('capture', 'environment');
  // Safari drops the events of an input that is not in the document.
  document.body.append(input);

  return new Promise((resolve) => {
    const closeDialog = (): void => {
      resolve(input.files?.[0]);
      input.remove();
    };
    input.addEventListener('change', closeDialog);
    input.addEventListener('cancel', closeDialog);
    input.click();
  });
}
