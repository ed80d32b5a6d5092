import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useDraft } from '@/market/drafts/draft';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';

export interface Edit<Saved, Form> {
  /** What was published when the operator began. */
  seen: Saved;
  form: Form;
  changed: boolean;
  /** A colleague has published something else since. */
  overtaken: boolean;
  change(form: Form): void;
  discard(): void;
  keepMine(): void;
}

const same = (a: unknown, b: unknown) => JSON.stringify(a) === JSON.stringify(b);

/** A change to something that all operators share. It is kept on the device until it is saved. */
export function useEdit<Saved, Form>(
  key: string,
  schema: z.ZodType<Form>,
  published: { saved: Saved; form: Form },
): Edit<Saved, Form> {
  const draftSchema = useMemo(
    () => z.object({ saved: z.custom<Saved>().optional(), form: schema }),
    [schema],
  );
  const { draft, save, discard } = useDraft(`operator.${key}`, draftSchema);
  const { saved: seen, form } = (draft ?? published) as typeof published;
  const changed = !same(form, published.form);
  return {
    seen,
    form,
    changed,
    overtaken: changed && !same(seen, published.saved),
    change: (next) => (same(next, published.form) ? discard() : save({ saved: seen, form: next })),
    discard,
    keepMine: () => save({ saved: published.saved, form }),
  };
}

interface EditNoticeProps {
  edit: Pick<Edit<unknown, unknown>, 'changed' | 'overtaken' | 'discard' | 'keepMine'>;
}

/** Offers the way back from a change, and a choice when a colleague has made another. */
export function EditNotice({ edit }: EditNoticeProps): ReactNode {
  const { t } = useTranslation('operator', { keyPrefix: 'edit' });
  if (!edit.overtaken) {
    return edit.changed && <Button variant="quiet" label={t('discard')} onPress={edit.discard} />;
  }
  return (
    <Banner kind="warning" message={t('overtaken')}>
      <Button label={t('takeTheirs')} onPress={edit.discard} />
      <Button label={t('keepMine')} onPress={edit.keepMine} />
    </Banner>
  );
}
