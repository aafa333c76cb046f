import { saveDocuments } from '@react-native-documents/picker';
import { viewDocument } from '@react-native-documents/viewer';
import Share from 'react-native-share';

import { AppError } from '@/models/AppError';
import type { FileExporter } from '@/platform/FileExporter';

import { hasNativeErrorCode } from './nativeErrors';

export function createNativeFileExporter(): FileExporter {
  return {
    async openFile({ uri, name, mimeType }) {
      try {
        await viewDocument({ uri, mimeType, headerTitle: name });
      } catch (cause) {
        if (!hasNativeErrorCode(cause, 'UNABLE_TO_OPEN_FILE_TYPE')) throw cause;
        throw new AppError('viewer_missing', `no app opens mimeType ${mimeType}`, { cause });
      }
    },

    async shareFile({ uri, mimeType }) {
      // No `filename`: Android would append it to the path of a local file.
      await Share.open({ url: uri, type: mimeType, failOnCancel: false });
    },

    async saveFile({ uri, name, mimeType }) {
      try {
        // Without `copy`, iOS moves the file away from the views that show it.
        const [{ error }] = await saveDocuments({
          sourceUris: [uri],
          fileName: name,
          mimeType,
          copy: true,
        });
        if (error)
          throw new AppError('storage_write_failed', 'saveDocuments failed', { cause: error });
        return true;
      } catch (error) {
        if (hasNativeErrorCode(error, 'OPERATION_CANCELED')) return false;
        throw error;
      }
    },
  };
}
