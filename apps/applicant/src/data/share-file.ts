import { fail, succeed, type FailureCode, type Result } from '@voter/client';
import type { Device, FileSharing } from '../device/device';

export type ShareResult = Result<null, FailureCode | 'storage_full'>;

export async function shareFile(
  device: Device,
  file: Parameters<FileSharing['shareFile']>[0],
): Promise<ShareResult> {
  try {
    await device.sharing.shareFile(file);
    return succeed(null);
  } catch {
    // The share sheet needs a temporary file.
    return fail('storage_full');
  }
}
