import type { Point } from '@junk-market/domain';
import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format';
import { useGuides } from '@/market/hooks/guides';
import { useMaterials } from '@/market/hooks/materials';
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
  const guide = useGuides(material && point).find((each) => each.materialId === materialId);
  if (!material || !guide) return null;
  const price = format.money(guide.unitPrice, currency);
  const facts = {
    rate: t(`guidePrice.rate.${material.unit}`, { price }),
    date: format.date(guide.date),
  };
  return (
    <Fact icon={ChartLine} variant="caption" tone="faded">
      {guide.count
        ? t('guidePrice.nearby', { ...facts, count: guide.count })
        : t('guidePrice.reference', facts)}
    </Fact>
  );
}
