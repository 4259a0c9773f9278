import { fail, succeed, type Result } from '@voter/client';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import type { Bytes, FilePicker, FileSource, PickFailureCode } from './device';
import { MAX_PICKED_FILE_BYTES } from './photo-settings';
import { readAndDeleteFile } from './temporary-files';

interface Selection {
  assets: { uri: string }[] | null;
}

// Full quality skips the picker's own compression, so a photo is compressed only once.
const imageOptions: ImagePicker.ImagePickerOptions = { mediaTypes: 'images', quality: 1 };

// Each copies into the app's cache and never into the gallery. Only the camera needs a permission.
const launchers: Record<FileSource, () => Promise<Selection>> = {
  camera: () => ImagePicker.launchCameraAsync(imageOptions),
  library: () => ImagePicker.launchImageLibraryAsync(imageOptions),
  // iOS hands over a copy already, which a second copy would leave behind.
  files: () => getDocumentAsync({ copyToCacheDirectory: Platform.OS === 'android' }),
};

export const picker: FilePicker = {
  async pickFile(source) {
    try {
      if (source === 'camera') {
        const permission = await ImagePicker.requestCameraPermissionsAsync();
        if (!permission.granted) return fail('camera_denied');
      }
      return await readSelection(await launchers[source]());
    } catch {
      if (Paths.availableDiskSpace < MAX_PICKED_FILE_BYTES) return fail('storage_full');
      return fail(source === 'camera' ? 'camera_unavailable' : 'unreadable_file');
    }
  },
  async recoverPhoto() {
    try {
      const pending = await ImagePicker.getPendingResultAsync();
      return pending && 'assets' in pending ? await readSelection(pending) : fail('cancelled');
    } catch {
      return fail('unreadable_file');
    }
  },
};

async function readSelection({ assets }: Selection): Promise<Result<Bytes, PickFailureCode>> {
  const uri = assets?.[0]?.uri;
  if (!uri) return fail('cancelled');

  const file = new File(uri);
  if (file.size <= MAX_PICKED_FILE_BYTES) return succeed(await readAndDeleteFile(file));
  file.delete();
  return fail('file_too_large');
}
