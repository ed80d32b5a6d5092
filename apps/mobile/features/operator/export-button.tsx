import type { ViewInput, ViewName } from '@junk-market/domain/operator/views';
import Download from 'lucide-react-native/icons/download';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRefusalText } from '@/market/hooks/refusal-text';
import { useClient } from '@/market/session/client';
import { saveFile } from '@/platform/files';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { ask } from './view';

type ExportName = Extract<ViewName, `export${string}`>;

interface ExportButtonProps<N extends ExportName> {
  view: N;
  input: ViewInput<N>;
  /** Without its extension. */
  fileName: string;
}

export function ExportButton<N extends ExportName>(props: ExportButtonProps<N>): ReactNode {
  const view: ExportName = props.view;
  const { t } = useTranslation('operator', { keyPrefix: 'export' });
  const client = useClient();
  const refusalText = useRefusalText();
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<string>();
  const failureOfSaving = async () => {
    const result = await ask(client, view, props.input);
    if (!result.ok) return refusalText(result);
    const file = { name: `${props.fileName}.csv`, mimeType: 'text/csv', ...result.value };
    return (await saveFile(file)) ? undefined : t('failed');
  };
  const save = async () => {
    setBusy(true);
    setError(await failureOfSaving());
    setBusy(false);
  };
  return (
    <>
      <Banner kind="error" message={error} />
      <Button icon={Download} label={t(view)} busy={busy} onPress={save} />
    </>
  );
}
