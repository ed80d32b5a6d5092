import type { Point } from '@junk-market/domain';
import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format';
import { useMaterials } from '@/market/hooks/materials';
import { useServerQuery } from '@/market/hooks/server-query';
import { useConfig } from '@/market/session/client';
import { Fact } from '@/ui/fact';

interface GuidePriceProps {
  point: Point | undefined;
  materialId: string | undefined;
}

/** What a material fetched near a point, or else the operator's reference price, or nothing. */
export function GuidePrice({ point, materialId }: GuidePriceProps): ReactNode {
  const { t } = useTranslation('job');
  const format = useFormat();
  const { currency } = useConfig();
  const material = useMaterials().find(materialId);
  const asked = material && point && { lat: point.lat, lng: point.lng };
  const { data, loading } = useServerQuery('guidePrices', asked);
  const nearby = data?.prices.find((price) => price.materialId === materialId);
  const guide = nearby ?? material?.referencePrice;
  if (!material || !guide || loading) return null;
  const price = format.money(guide.unitPrice, currency);
  const facts = {
    rate: t(`guidePrice.rate.${material.unit}`, { price }),
    date: format.date(guide.date),
  };
  return (
    <Fact icon={ChartLine} variant="caption" tone="faded">
      {nearby
        ? t('guidePrice.nearby', { ...facts, count: nearby.count })
        : t('guidePrice.reference', facts)}
    </Fact>
  );
}
