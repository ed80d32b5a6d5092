import { check } from '@junk-market/domain';
import { operatorViews, type ViewOutput } from '@junk-market/domain/operator/views';
import FileUp from 'lucide-react-native/icons/file-up';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMaterials } from '@/market/hooks/materials';
import { useRefusalText } from '@/market/hooks/refusal-text';
import { useClient } from '@/market/session/client';
import { pickTextFile } from '@/platform/files';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Section } from '@/ui/layout';
import { MaterialPicture } from '@/ui/pictures/material-picture';
import { goBack, Screen } from '@/ui/screen';
import { LeaderRow, Slip } from '@/ui/slip';
import { Text } from '@/ui/text';
import { ActionButton } from './action';
import { useRateText } from './catalogue';
import { ExportButton } from './export-button';
import { ask } from './view';

const PRICES = '/operator/prices';
const PROBLEMS_SHOWN = 20;

type Preview = ViewOutput<'previewPrices'> & { fileName: string };

function PreviewSlip({ preview: { fileName, prices, problems } }: { preview: Preview }): ReactNode {
  const { t } = useTranslation('operator', { keyPrefix: 'import' });
  const refusalText = useRefusalText();
  const rateText = useRateText();
  const { find } = useMaterials();
  const causes = problems.slice(0, PROBLEMS_SHOWN).map(({ row, ...problem }) => {
    const cause = refusalText({ ok: false, ...problem });
    return row ? t('inRow', { row: String(row), cause }) : cause;
  });
  const more = problems.length - causes.length;
  const message = [...causes, ...(more > 0 ? [t('moreProblems', { more })] : [])].join('\n\n');
  return (
    <Section title={fileName}>
      <Banner kind="error" title={t('refused')} message={message} />
      {prices.length > 0 && (
        <Slip>
          {prices.map(({ materialId, unit, unitPrice, was }) => (
            <LeaderRow
              key={materialId}
              leading={<MaterialPicture name={materialId} size="medium" />}
              label={find(materialId)?.name ?? materialId}
              value={rateText(unitPrice, unit)}
              detail={was === undefined ? t('first') : t('was', { rate: rateText(was, unit) })}
            />
          ))}
        </Slip>
      )}
    </Section>
  );
}

export function ImportScreen(): ReactNode {
  const { t } = useTranslation('operator', { keyPrefix: 'import' });
  const client = useClient();
  const refusalText = useRefusalText();
  const [busy, setBusy] = useState(false);
  const [{ preview, error }, setOutcome] = useState<{ preview?: Preview; error?: string }>({});
  const choose = async () => {
    const file = await pickTextFile();
    if (file.status === 'cancelled') return;
    if (file.status === 'failed') return setOutcome({ error: t('unreadable') });
    const input = check(operatorViews.previewPrices.input, file);
    setBusy(true);
    const result = input.ok ? await ask(client, 'previewPrices', input.value) : input;
    setBusy(false);
    if (result.ok) setOutcome({ preview: { ...result.value, fileName: file.name } });
    else setOutcome({ error: refusalText(result) });
  };
  const prices = preview?.prices ?? [];
  const chooser = { icon: FileUp, label: t('choose'), busy, onPress: choose };
  return (
    <Screen
      title={t('title')}
      back={PRICES}
      actions={
        prices.length > 0 ? (
          <ActionButton
            action="importPrices"
            variant="primary"
            about={preview?.fileName}
            input={{ prices }}
            onDone={() => goBack(PRICES)}
          />
        ) : (
          <Button variant="primary" {...chooser} />
        )
      }
    >
      <Banner kind="error" message={error} />
      {preview && <PreviewSlip preview={preview} />}
      {prices.length > 0 ? (
        <Button {...chooser} />
      ) : (
        <Slip>
          <Text>{t('how')}</Text>
          <ExportButton view="exportPrices" input={{}} fileName="prices" />
        </Slip>
      )}
    </Screen>
  );
}
