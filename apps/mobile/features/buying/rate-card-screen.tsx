import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfig, useUser } from '@/market/client';
import { type NamedMaterial, useMaterials } from '@/market/materials';
import { Grid, Section } from '@/ui/layout';
import { MaterialPicture } from '@/ui/pictures/material-picture';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { Tile } from '@/ui/tile';
import { RateDialog } from './rate-dialog';
import { useRateText } from './wording';

export function RateCardScreen(): ReactNode {
  const { t } = useTranslation('buying', { keyPrefix: 'rateCard' });
  const { offered } = useMaterials();
  const { rateCard } = useUser();
  const rateText = useRateText(useConfig().currency);
  const [editing, setEditing] = useState<NamedMaterial>();
  const entryOf = ({ id }: NamedMaterial) => rateCard.find(({ materialId }) => materialId === id);
  const section = (title: string, materials: NamedMaterial[]) =>
    materials.length > 0 && (
      <Section title={title}>
        <Grid label={title}>
          {materials.map((material) => {
            const entry = entryOf(material);
            return (
              <Tile
                key={material.id}
                label={material.name}
                caption={entry && rateText(entry.unitPrice, entry.unit)}
                picture={<MaterialPicture name={material.id} />}
                onPress={() => setEditing(material)}
              />
            );
          })}
        </Grid>
      </Section>
    );
  const unpriced = offered.filter((material) => !entryOf(material));
  return (
    <Screen title={t('title')} back="/nearby">
      <Text>{t('about')}</Text>
      {section(t('mine'), offered.filter(entryOf))}
      {section(t('others'), unpriced)}
      {editing && <RateDialog material={editing} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}
