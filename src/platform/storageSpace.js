import RNFS from 'react-native-fs';
import {createError, ErrorCode} from '../utils/errors';

const MIN_FREE_BYTES = 20000000;
// Android's errno name, and iOS's NSFileWriteOutOfSpaceError as react-native-fs spells it.
const DISK_FULL_PATTERN = /ENOSPC|ENSCOCOAERRORDOMAIN640/;

export const getFreeBytes = async () => (await RNFS.getFSInfo()).freeSpace;

/** react-native-fs reports several out-of-space failures as ENOENT, so free storage is checked too. */
export async function withDiskFullCode(writeOperation) {
  try {
    return await writeOperation;
  } catch (error) {
    if (
      DISK_FULL_PATTERN.test(`${error.code} ${error.message}`) ||
      (await getFreeBytes()) < MIN_FREE_BYTES
    ) {
      throw createError(ErrorCode.DISK_FULL, error.message, error);
    }
    throw error;
  }
}
