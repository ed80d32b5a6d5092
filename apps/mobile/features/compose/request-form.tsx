import { LIMITS, type Refusal } from '@junk-market/domain';
import Send from 'lucide-react-native/icons/send';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { allUploaded, markMissing } from '@/market/drafts/picked-photos';
import type { RequestDraft } from '@/market/drafts/request-drafts';
import { PhotoField } from '@/market/fields/photo-field';
import { WindowPicker } from '@/market/fields/window-picker';
import { useRefusalText } from '@/market/hooks/refusal-text';
import { useOnline } from '@/market/session/client';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Section } from '@/ui/layout';
import { Panes } from '@/ui/panes';
import { Screen, type ScreenHandle } from '@/ui/screen';
import { DiscardButton } from './discard-button';
import type { ChangeDraft } from './draft';
import { AmountsStep, MaterialsStep } from './item-steps';
import { PlaceStep } from './place-step';
import { type Submission, useSubmission } from './use-submission';

/** In the order of the page, each with the fields whose faults it shows. */
const STEPS = [
  { name: 'photos', fields: /^photoIds/ },
  { name: 'materials', fields: /^items$/ },
  { name: 'items', fields: /^items\./ },
  { name: 'place', fields: /^place/ },
  { name: 'when', fields: /^window/ },
] as const;

interface RequestFormProps {
  requestId: string;
  draft: RequestDraft;
  /** The device has no room for the draft. */
  unsaved: boolean;
  /** Says that a Publish went through before the form was last changed. */
  notice: string | undefined;
  onChange: ChangeDraft;
  onSent(): void;
  onSaveDraft(): void;
  onDiscard(): void;
}

export function RequestForm(props: RequestFormProps): ReactNode {
  const { requestId, draft, unsaved, notice, onChange, onSent, onSaveDraft, onDiscard } = props;
  const { t } = useTranslation('compose');
  const submission = useSubmission(requestId, draft);
  const { errorOf, utcOffsetMinutes } = submission;
  const screen = useRef<ScreenHandle>(null);
  const stepViews = useRef<(View | null)[]>([]);

  const showFirst = (faults: Refusal[]) => {
    const at = STEPS.findIndex(({ fields }) => faults.some(({ field = '' }) => fields.test(field)));
    const view = stepViews.current[at];
    if (view) screen.current?.reveal(view);
  };
  const submit = async () => {
    const faults = await submission.submit();
    const [first] = faults;
    if (!first) return onSent();
    if (first.code === 'photoMissing') {
      const missing = draft.photos.find((_, index) => first.field === `photoIds.${index}`);
      onChange(({ photos }) => ({ photos: markMissing(photos, missing?.id) }));
    }
    showFirst(faults);
  };

  const step = { draft, onChange, errorOf };
  const bodies = {
    photos: (
      <PhotoField
        label={t('photos.title')}
        hideLabel
        hint={draft.photos.length === 0 ? t('photos.hint') : undefined}
        error={errorOf('photoIds')}
        scope={requestId}
        limit={LIMITS.photosPerRequest}
        photos={draft.photos}
        onChange={(update) => onChange(({ photos }) => ({ photos: update(photos) }))}
      />
    ),
    materials: <MaterialsStep {...step} />,
    items: <AmountsStep {...step} />,
    place: <PlaceStep {...step} />,
    when: (
      <WindowPicker
        hideLabel
        value={draft.window}
        onChange={(window) => onChange(() => ({ window }))}
        utcOffsetMinutes={utcOffsetMinutes}
        error={errorOf('window')}
      />
    ),
  };
  const sections = STEPS.map(({ name }, index) => (
    <View
      key={name}
      ref={(view) => {
        stepViews.current[index] = view;
      }}
    >
      <Section title={t('step', { number: index + 1, title: t(`${name}.title`) })}>
        {bodies[name]}
      </Section>
    </View>
  ));

  return (
    <Screen
      broad
      ref={screen}
      title={t(draft.isEdit ? 'editTitle' : 'newTitle')}
      back="/home"
      headerAction={
        !draft.isEdit && <Button variant="quiet" label={t('saveDraft')} onPress={onSaveDraft} />
      }
      actions={<Actions draft={draft} notice={notice} submission={submission} onSubmit={submit} />}
    >
      <Banner kind="warning" message={unsaved ? t('unsaved') : undefined} />
      <Panes first={sections.slice(0, 2)} second={sections.slice(2)} />
      <DiscardButton isEdit={draft.isEdit} onDiscard={onDiscard} />
    </Screen>
  );
}

interface ActionsProps {
  draft: RequestDraft;
  notice: string | undefined;
  submission: Submission;
  onSubmit(): void;
}

function Actions({ draft, notice, submission, onSubmit }: ActionsProps): ReactNode {
  const { t } = useTranslation(['compose', 'common']);
  const refusalText = useRefusalText();
  const online = useOnline();
  const { busy } = submission;
  // The notice explains why a second Publish was refused.
  const refusal = notice && submission.refusal?.code === 'changed' ? undefined : submission.refusal;
  const heldForPhotos = allUploaded(draft.photos) ? undefined : t('photos.notUp');
  return (
    <>
      <Banner kind="warning" message={notice} />
      {refusal?.code === 'photoMissing' ? (
        <Banner message={t('photos.sentAgain')} />
      ) : (
        <Banner kind="error" message={refusalText(refusal)} />
      )}
      <Button
        variant="primary"
        icon={Send}
        label={t(draft.isEdit ? 'saveChanges' : 'publish')}
        busy={busy}
        disabledReason={online ? heldForPhotos : t('common:offline')}
        onPress={onSubmit}
      />
    </>
  );
}
