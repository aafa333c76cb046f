/** Provides the globals that Hermes lacks. A phone entry point imports this module first. */
import '@bacons/text-decoder/install';
import 'intl-pluralrules';

import { install as installBufferAndCrypto } from 'react-native-quick-crypto';

installBufferAndCrypto();
