// What an operator publishes to everyone: the catalogue and the site's settings.
import {
  documentId,
  type Material,
  MOST_ANNOUNCEMENTS,
  ok,
  PROFILE_PHOTOS,
  type Result,
  refuse,
  type Site,
  wallClock,
} from '@junk-market/domain';
import type { ActionName } from '@junk-market/domain/operator/actions';
import { withMaterial, withPrices } from '@junk-market/domain/operator/catalogue';
import { dequal } from 'dequal';
import { utcOffsetAt } from '../geography';
import { readCentre } from '../installation';
import { removeLogo, storeLogo } from '../logo';
import type { Market } from '../market';
import type { Document, Stored } from '../store/store';
import type { Plan } from './audit';
import type { Planner } from './moderation';

interface Published {
  catalogue: { materials: Material[] };
  site: Site;
}
type Edit<T extends keyof Published> = (present: Published[T]) => Result<Partial<Published[T]>>;

/** Edits again whenever a colleague saves first, so that changes to different parts both stand. */
export async function publish<T extends keyof Published>(
  market: Market,
  type: T,
  edit: Edit<T>,
): Promise<Result<unknown>> {
  const stored = await market.store.get<Published[T] & Document>(documentId[type]);
  if (!stored) return refuse('notFound');
  const changes = edit(stored);
  if (!changes.ok) return changes;
  const { _rev, ...present }: Stored = stored;
  const next = { ...present, ...changes.value, version: present.version + 1 };
  return (await market.store.commit(next, _rev)) ? ok(next) : publish(market, type, edit);
}

/** Finding the new value already there is no conflict: it is what a retry finds. */
function overwrites<T>(present: T, { seen, value }: { seen?: T; value?: T }): boolean {
  return !dequal(present, seen) && !dequal(present, value);
}

async function onSite(market: Market, edit: Edit<'site'>): Promise<Result<Plan>> {
  return ok({ run: () => publish(market, 'site', edit) });
}

function saving<K extends keyof Site>(field: K) {
  return (market: Market, input: { seen?: Site[K]; value?: Site[K] }) =>
    onSite(market, (site: Site) =>
      overwrites(site[field], input) ? refuse('editedMeanwhile') : ok({ [field]: input.value }),
    );
}

async function today(market: Market): Promise<string> {
  const now = market.now();
  return wallClock(now, utcOffsetAt(await readCentre(market), now)).date;
}

async function operatorsPhoto({ store, accounts }: Market, photoId: string) {
  const id = documentId.photo(PROFILE_PHOTOS, photoId);
  const ownerId = (await store.get<Document & { ownerId?: string }>(id))?.ownerId;
  const owner = ownerId ? await accounts.read(ownerId) : undefined;
  return owner?.isOperator ? store.getAttachment(id, 'full') : undefined;
}

/** Only an operator's own upload will do, so that nobody's private picture can be made public. */
const saveLogo: Planner<'saveLogo'> = async (market, { photoId }) => {
  const { store } = market;
  const picture = photoId && (await operatorsPhoto(market, photoId));
  if (photoId && !picture) return refuse('photoMissing', undefined, 'photoId');
  return ok({
    async run() {
      if (photoId && picture) await storeLogo(store, photoId, picture.data);
      let replaced: string | undefined;
      const saved = await publish(market, 'site', ({ logoId }) => {
        replaced = logoId;
        return ok({ logoId: photoId });
      });
      if (saved.ok && replaced && replaced !== photoId) await removeLogo(store, replaced);
      return saved;
    },
  });
};

const saveNotice: Planner<'saveNotice'> = (market, { language, ...change }) => {
  if (!language) return saving('privacyNotice')(market, change);
  return onSite(market, ({ privacyNotices }) =>
    overwrites(privacyNotices?.[language] ?? '', change)
      ? refuse('editedMeanwhile')
      : ok({ privacyNotices: { ...privacyNotices, [language]: change.value } }),
  );
};

export const publishing = {
  saveMaterial: async (market, input) =>
    ok({
      subject: { materialId: input.value.id },
      run: () =>
        publish(market, 'catalogue', ({ materials }) => {
          const present = materials.find(({ id }) => id === input.value.id);
          if (overwrites(present, input)) return refuse('editedMeanwhile');
          const next = withMaterial(materials, input.value);
          return next.ok ? ok({ materials: next.value }) : next;
        }),
    }),
  importPrices: async (market, { prices }) => {
    const date = await today(market);
    return ok({
      run: () =>
        publish(market, 'catalogue', ({ materials }) => {
          const next = withPrices(materials, prices, date);
          return next.ok ? ok({ materials: next.value }) : next;
        }),
    });
  },
  allowCash: (market) => onSite(market, () => ok({ cashAllowed: true })),
  banCash: (market) => onSite(market, () => ok({ cashAllowed: false })),
  closeSignUp: (market) => onSite(market, () => ok({ invitationOnly: true })),
  openSignUp: (market) => onSite(market, () => ok({ invitationOnly: false })),
  saveContact: saving('contact'),
  saveNotice,
  saveName: saving('name'),
  saveCashStep: saving('cashStep'),
  saveLanguage: saving('language'),
  savePlace: saving('place'),
  saveLogo,
  postAnnouncement: (market, { commandId: id, to, texts }) =>
    onSite(market, ({ announcements = [] }) => {
      const others = announcements.filter((other) => other.id !== id);
      return others.length < MOST_ANNOUNCEMENTS
        ? ok({ announcements: [{ id, postedAt: market.now(), to, texts }, ...others] })
        : refuse('tooMany', { max: MOST_ANNOUNCEMENTS });
    }),
  removeAnnouncement: (market, { id }) =>
    onSite(market, ({ announcements = [] }) =>
      ok({ announcements: announcements.filter((other) => other.id !== id) }),
    ),
  saveFaq: saving('faq'),
} satisfies { [N in ActionName]?: Planner<N> };
