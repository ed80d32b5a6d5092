import type { Material } from '@junk-market/domain';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Upload from 'lucide-react-native/icons/upload';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format';
import { useMaterials } from '@/market/hooks/materials';
import { Button } from '@/ui/button';
import { Columns, Stack } from '@/ui/layout';
import { ListScreen } from '@/ui/list-screen';
import { MaterialPicture } from '@/ui/pictures/material-picture';
import { LinkRow } from '@/ui/rows';
import { Slip } from '@/ui/slip';
import { LoadingState } from '@/ui/states';
import { useTheme } from '@/ui/theme';
import { NEW_MATERIAL, useCatalogue, useRateText } from './catalogue';

const edit = (id: string) => router.push(`/operator/material/${id}`);

const MaterialSlip = memo(function MaterialSlip({ material }: { material: Material }): ReactNode {
  const { t } = useTranslation('operator', { keyPrefix: 'prices' });
  const format = useFormat();
  const rateText = useRateText();
  const { id, unit, hidden, referencePrice: price } = material;
  const priced = price
    ? t('dated', { rate: rateText(price.unitPrice, unit), date: format.date(price.date) })
    : t('none');
  return (
    <Slip>
      <LinkRow
        leading={<MaterialPicture name={id} size="medium" />}
        label={useMaterials().find(id)?.name ?? id}
        hint={hidden ? t('hidden') : priced}
        tone={hidden ? 'faded' : 'ink'}
        onPress={() => edit(id)}
      />
    </Slip>
  );
});

export function PricesScreen(): ReactNode {
  const { t } = useTranslation('operator');
  const Buttons = useTheme().wide ? Columns : Stack;
  return (
    <ListScreen
      title={t('prices.title')}
      back="/operator/settings"
      header={
        <Buttons>
          <Button
            icon={Upload}
            label={t('import.title')}
            onPress={() => router.push('/operator/import')}
          />
          <Button icon={Plus} label={t('material.add')} onPress={() => edit(NEW_MATERIAL)} />
        </Buttons>
      }
      items={useCatalogue()}
      keyOf={({ id }) => id}
      renderItem={(material) => <MaterialSlip material={material} />}
      empty={<LoadingState />}
    />
  );
}
