import QuickCrypto from 'react-native-quick-crypto';

import type { CryptoProvider } from '@/platform/CryptoProvider';
import { createNodeApiCrypto, type NodeCryptoModule } from '@/platform/shared/createNodeApiCrypto';

export function createNativeCrypto(): CryptoProvider {
  // The library declares its own Buffer and KeyObject classes, which are not assignable to Node's.
  return createNodeApiCrypto(QuickCrypto as unknown as NodeCryptoModule);
}
