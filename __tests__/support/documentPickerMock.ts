/** @react-native-documents/picker without its native module. */
export const errorCodes = {
  OPERATION_CANCELED: 'OPERATION_CANCELED',
  UNABLE_TO_OPEN_FILE_TYPE: 'UNABLE_TO_OPEN_FILE_TYPE',
};
export const isErrorWithCode = (error) => 'code' in error;
export const pick = jest.fn();
export const saveDocuments = jest.fn();
