import { errorCodes, isErrorWithCode } from '@react-native-documents/picker';

/** The document picker and the document viewer reject with the same codes. */
export function hasNativeErrorCode(error: unknown, name: keyof typeof errorCodes): boolean {
  return isErrorWithCode(error) && error.code === errorCodes[name];
}
