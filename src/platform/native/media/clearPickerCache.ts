import {
  CachesDirectoryPath,
  readdir,
  TemporaryDirectoryPath,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';

/** Android makes up to three copies of each file and reports only one. */
const PICKER_COPY_PATTERN =
  Platform.OS === 'android'
    ? /^rn_image_picker_lib_temp_/
    : /-Inbox$|\.(jpg|png|gif|mov|mp4|m4v|3gp)$/i;

async function deleteEntries(directory: string, namePattern: RegExp): Promise<void> {
  for (const name of await readdir(directory)) {
    if (namePattern.test(name)) await unlink(`${directory}/${name}`);
  }
}

/** Deletes the unencrypted copies that the pickers and the thumbnail library leave behind. */
export async function clearPickerCache(): Promise<void> {
  await deleteEntries(TemporaryDirectoryPath, PICKER_COPY_PATTERN);
  await deleteEntries(CachesDirectoryPath, /^thumbnails$/);
}
