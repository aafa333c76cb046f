import type { ContactGateway } from '@/backend/ContactGateway';

import { unlinkContact } from '../../../functions/src/contacts';
import type { FakeConnection } from './FakeConnection';

export function createFakeContactGateway(connection: FakeConnection): ContactGateway {
  return {
    unlinkContact: (request) => connection.invokeCallable('unlinkContact', unlinkContact, request),
  };
}
