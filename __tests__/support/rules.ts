/** One Firestore client for each role that firestore.rules distinguishes. */
import { randomBytes, randomUUID } from 'node:crypto';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';

import { DEV_PROJECT_ID } from '../../dev/config';
import { adminFirestore } from './emulators';

/** Each is named by its relation to `owner`. `replaced` is an earlier installation of `owner`. */
export const ROLES = [
  'owner',
  'contact',
  'stranger',
  'replaced',
  'signedOut',
  'ownDesktop',
  'contactDesktop',
  'unlinkedDesktop',
] as const;
export type Role = (typeof ROLES)[number];

function generateRoleIds() {
  const ids = Object.fromEntries(ROLES.map((role) => [role, randomBytes(32).toString('hex')]));
  return { ...ids, replaced: ids.owner } as Record<Role, string>;
}

async function seedAccounts(ids: Record<Role, string>, installationId: string) {
  const batch = adminFirestore.batch();
  const addAccount = (id, ownerId = id, isActive = true) => {
    const role = id === ownerId ? 'phone' : 'desktop';
    batch.set(adminFirestore.doc(`accounts/${id}`), { installationId, isActive, role, ownerId });
  };
  addAccount(ids.owner);
  addAccount(ids.contact);
  addAccount(ids.stranger);
  addAccount(ids.ownDesktop, ids.owner);
  addAccount(ids.contactDesktop, ids.contact);
  addAccount(ids.unlinkedDesktop, ids.owner, false);
  batch.set(adminFirestore.doc(`accounts/${ids.owner}/contacts/${ids.contact}`), { createdAt: 0 });
  batch.set(adminFirestore.doc(`accounts/${ids.contact}/contacts/${ids.owner}`), { createdAt: 0 });
  await batch.commit();
}

/** Registers Jest hooks that create fresh accounts. Call it at the top of a test file. */
export function setUpRoles() {
  const ids = generateRoleIds();
  const clients = {};
  const openClients = [];
  let environment;

  function openClient(context) {
    const client = context.firestore();
    openClients.push(client);
    return client;
  }

  const createClient = (uid, claims) => openClient(environment.authenticatedContext(uid, claims));

  beforeAll(async () => {
    const activeInstallationId = randomUUID();
    await seedAccounts(ids, activeInstallationId);
    environment = await initializeTestEnvironment({ projectId: DEV_PROJECT_ID });
    for (const role of ROLES) {
      const installationId = role === 'replaced' ? randomUUID() : activeInstallationId;
      clients[role] =
        role === 'signedOut'
          ? openClient(environment.unauthenticatedContext())
          : createClient(ids[role], { installationId });
    }
  });
  afterAll(async () => {
    // `cleanup` does not wait for the clients to close their connections.
    await Promise.all(openClients.map((client) => client.terminate()));
    await environment.cleanup();
  });

  /** Runs `operation(firestore, uid)` as each role in turn, and returns those that are allowed. */
  async function listAllowedRoles(operation) {
    const allowedRoles: Role[] = [];
    for (const role of ROLES) {
      try {
        await operation(clients[role], ids[role]);
        allowedRoles.push(role);
      } catch (error) {
        if (error.code !== 'permission-denied') throw error;
      }
    }
    return allowedRoles;
  }

  return { ids, clients, createClient, listAllowedRoles };
}
