import { randomUUID } from 'node:crypto';
import {
  BUILT_IN_MATERIALS,
  channel,
  DEFAULT_SITE,
  type Doc,
  documentId,
  type Material,
  type Routed,
  type Site,
} from '@junk-market/domain';
import { type Settings, SetupError } from './settings';
import type { Document, Store } from './store/store';

export const INSTALLATION_ID = 'installation';
export const SCHEDULE_ID = 'schedule';

export interface Installation extends Document {
  /** Changes on a restore or a move. An app that sees a new one syncs afresh. */
  epoch: string;
  tryOut: boolean;
  currency: string;
}

export interface ScheduleMark extends Document {
  /** Nothing is due on any day before the one that holds this instant. */
  clearedUntil: number;
}

/** Sets up an empty database, and refuses one that was set up for something else. */
export async function openInstallation(
  store: Store,
  settings: Settings,
  now: number,
): Promise<Installation> {
  const wanted = { tryOut: !settings.PUBLIC_URL, currency: settings.CURRENCY };
  const existing = await store.get<Installation>(INSTALLATION_ID);
  if (!existing) {
    const forEveryone = { version: 1, audience: [channel.everyone] };
    const catalogue = {
      _id: documentId.catalogue,
      type: 'catalogue',
      ...forEveryone,
      materials: BUILT_IN_MATERIALS,
    };
    const site = { _id: documentId.site, type: 'site', ...forEveryone, ...DEFAULT_SITE };
    const schedule = {
      _id: SCHEDULE_ID,
      type: 'schedule',
      version: 1,
      audience: [],
      clearedUntil: now,
    };
    const installation = {
      _id: INSTALLATION_ID,
      type: 'installation',
      version: 1,
      audience: [],
      epoch: randomUUID(),
      ...wanted,
    };
    // Another server may be doing the same, so the winner's is read back.
    await store.putNewer([catalogue, site, schedule, installation]);
    return openInstallation(store, settings, now);
  }
  if (existing.tryOut !== wanted.tryOut) {
    throw new SetupError(
      existing.tryOut
        ? 'This data was made in try-out mode, where anyone signs in under any name. Give real service an empty DATA_DIR.'
        : 'This data belongs to a real service. Set PUBLIC_URL, or give try-out mode another DATA_DIR.',
    );
  }
  if (existing.currency !== wanted.currency) {
    throw new SetupError(
      `CURRENCY: is ${wanted.currency}, but this data’s prices are in ${existing.currency}`,
    );
  }
  return existing;
}

export async function readSite(store: Store): Promise<Site> {
  return (await store.get<Doc<'site'> & Routed>(documentId.site)) ?? DEFAULT_SITE;
}

export async function readMaterials(store: Store): Promise<Material[]> {
  return (await store.get<Doc<'catalogue'> & Routed>(documentId.catalogue))?.materials ?? [];
}
