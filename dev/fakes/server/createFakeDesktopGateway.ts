import type { DesktopGateway } from '@/backend/DesktopGateway';

import { linkDesktop, unlinkDesktop } from '../../../functions/src/desktops';
import type { FakeConnection } from './FakeConnection';

export function createFakeDesktopGateway(connection: FakeConnection): DesktopGateway {
  return {
    linkDesktop: (request) => connection.invokeCallable('linkDesktop', linkDesktop, request),
    unlinkDesktop: (desktopId) =>
      connection.invokeCallable('unlinkDesktop', unlinkDesktop, { desktopId }),
  };
}
