import { eq } from 'drizzle-orm';

import { createOutsidePresence, isSamePresence, type Presence } from '@/domain/detection/presence';

import type { Database } from './database';
import { definePreparedQuery } from './preparedQuery';
import { sitePresence } from './schema/detection';

const getPresencesQuery = definePreparedQuery((db) => db.select().from(sitePresence).prepare());

/** Lists the presence of every site that the phone is not simply outside of. */
export function listPresences(db: Database): Presence[] {
  return getPresencesQuery(db).all();
}

export function getPresence(db: Database, siteId: string): Presence {
  const row = listPresences(db).find((presence) => presence.siteId === siteId);
  return row ?? createOutsidePresence(siteId);
}

export function savePresence(db: Database, presence: Presence): void {
  const { siteId, ...fields } = presence;
  if (isSamePresence(presence, createOutsidePresence(siteId))) {
    db.delete(sitePresence).where(eq(sitePresence.siteId, siteId)).run();
    return;
  }
  db.insert(sitePresence)
    .values(presence)
    .onConflictDoUpdate({ target: sitePresence.siteId, set: fields })
    .run();
}
