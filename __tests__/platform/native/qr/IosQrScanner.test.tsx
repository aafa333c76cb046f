import { render } from '@testing-library/react-native';
import { useObjectOutput } from 'react-native-vision-camera';

import { IosQrScanner } from '@/platform/native/qr/IosQrScanner';

jest.mock('react-native-vision-camera', () => ({
  Camera: () => null,
  isScannedCode: (object) => 'value' in object,
  useObjectOutput: jest.fn(),
}));

function getOutputOptions() {
  return jest.mocked(useObjectOutput).mock.lastCall[0];
}

test('reports only the codes that have a text value', () => {
  const onScan = jest.fn();
  render(<IosQrScanner onScan={onScan} onError={jest.fn()} />);

  getOutputOptions().onObjectsScanned([{ value: undefined }, { value: 'porchlight://invite#ABC' }]);

  expect(onScan.mock.calls).toEqual([['porchlight://invite#ABC']]);
});

test('keeps the same object types across renders, so the camera is not reconfigured', () => {
  const { rerender } = render(<IosQrScanner onScan={jest.fn()} onError={jest.fn()} />);
  const initialTypes = getOutputOptions().types;

  rerender(<IosQrScanner onScan={jest.fn()} onError={jest.fn()} />);

  expect(getOutputOptions().types).toBe(initialTypes);
});
