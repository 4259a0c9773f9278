import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { Bytes, ConvertImage } from './device';
import { fitImageSize } from './image-size';
import { mayHaveTransparency } from './image-structure';
import { JPEG_QUALITY } from './photo-settings';
import { readAndDeleteFile, withTemporaryFile } from './temporary-files';

export const convertImage: ConvertImage = async (sourceBytes) => {
  // Android's JPEG encoder paints transparent pixels black. The service lays a PNG on white.
  const format = mayHaveTransparency(sourceBytes) ? SaveFormat.PNG : SaveFormat.JPEG;
  try {
    const bytes = await withTemporaryFile(randomUUID(), sourceBytes, (source) =>
      resizeImage(source, format),
    );
    return { bytes, format };
  } catch {
    return null;
  }
};

async function resizeImage(source: File, format: SaveFormat): Promise<Bytes> {
  const context = ImageManipulator.manipulate(source.uri);
  // The picker's width and height may ignore the EXIF orientation; a rendered image's do not.
  const upright = await context.renderAsync();
  const resized = await context.resize(fitImageSize(upright)).renderAsync();
  try {
    const { uri } = await resized.saveAsync({ format, compress: JPEG_QUALITY });
    return await readAndDeleteFile(new File(uri));
  } finally {
    // The bitmaps take tens of megabytes, too much to leave to the garbage collector.
    for (const nativeObject of [resized, upright, context]) nativeObject.release();
  }
}
