import { Directory, File, Paths } from 'expo-file-system';
import type { Bytes } from './device';
import { writeWholeFile } from './write-file';

const OWN_DIRECTORY = 'Unsealed';
/** Where Expo's modules write. On iOS, `uploads` holds multipart bodies. */
const MODULE_DIRECTORIES = ['ImagePicker', 'ImageManipulator', 'DocumentPicker', 'uploads'];

export function writeTemporaryFile(name: string, bytes: Bytes): File {
  const file = new File(Paths.cache, OWN_DIRECTORY, name);
  file.create({ intermediates: true, overwrite: true });
  writeWholeFile(file, bytes);
  return file;
}

/** For native modules that take only a path. The file exists no longer than `task` runs. */
export async function withTemporaryFile<Value>(
  name: string,
  bytes: Bytes,
  task: (file: File) => Promise<Value>,
): Promise<Value> {
  const file = writeTemporaryFile(name, bytes);
  try {
    return await task(file);
  } finally {
    if (file.exists) file.delete();
  }
}

export async function readAndDeleteFile(file: File): Promise<Bytes> {
  try {
    return await file.bytes();
  } finally {
    file.delete();
  }
}

/** Removes what a crash or a share sheet left behind. */
export function removeTemporaryFiles(): void {
  for (const name of [OWN_DIRECTORY, ...MODULE_DIRECTORIES]) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}
