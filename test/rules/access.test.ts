import { deleteDoc, doc, getDoc, getDocs, query, setDoc, updateDoc } from 'firebase/firestore';
import { expect, test } from 'vitest';

import { buildAccessTable } from './support/accessTable';
import { isPermitted } from './support/isPermitted';
import { createRulesEnvironment } from './support/rulesEnvironment';

const { seedDocuments, createClient, createSignedOutClient } = await createRulesEnvironment();

const clients = {
  signedOut: createSignedOutClient(),
  pending: await createClient({ status: 'pending' }),
  owner: await createClient(),
  otherMember: await createClient(),
  suspended: await createClient({ status: 'suspended' }),
  admin: await createClient({ role: 'admin', roleClaim: 'admin' }),
  demotedAdmin: await createClient({ role: 'member', roleClaim: 'admin' }),
};

const NO_ACCESS = { create: [], get: [], list: [], update: [], delete: [] };

async function listPermittedClients(path, sendRequest) {
  const names = Object.keys(clients);
  const results = await Promise.all(
    names.map((name) => isPermitted(sendRequest(doc(clients[name].db, path)))),
  );
  return names.filter((_name, index) => results[index]);
}

test.each(buildAccessTable(clients.owner.id))(
  '$collectionName admits exactly the expected clients',
  async ({ path, data, prerequisites = {}, listFilters, allowed }) => {
    await seedDocuments(prerequisites);
    const create = await listPermittedClients(path, (reference) => setDoc(reference, data));
    await seedDocuments({ [path]: data }, { merge: true });

    expect({
      create,
      get: await listPermittedClients(path, getDoc),
      list: await listPermittedClients(path, ({ parent }) =>
        getDocs(query(parent, ...listFilters)),
      ),
      update: await listPermittedClients(path, (reference) => updateDoc(reference, data)),
      delete: await listPermittedClients(path, deleteDoc),
    }).toEqual({ ...NO_ACCESS, ...allowed });
  },
);
