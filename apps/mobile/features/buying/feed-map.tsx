import type { FeedEntry } from '@junk-market/client';
import { sum, type WorkingArea } from '@junk-market/domain';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format';
import { useItemSummary } from '@/market/deal/item-list';
import { MarketMap } from '@/market/widgets/market-map';

interface FeedMapProps {
  feed: readonly FeedEntry[];
  area: WorkingArea;
  onPick(requestIds: string[]): void;
}

export function FeedMap({ feed, area, onPick }: FeedMapProps): ReactNode {
  const { t } = useTranslation('buying');
  const format = useFormat();
  const summaryOf = useItemSummary();
  const pins = useMemo(
    () =>
      feed.map(({ listing: { requestId, lat, lng, items } }) => {
        const unit = items.some((item) => item.unit === 'kg') ? 'kg' : 'piece';
        const amounts = items.filter((item) => item.unit === unit).map(({ estQty }) => estQty);
        const text = format.quantity(sum(amounts), unit);
        return { id: requestId, point: { lat, lng }, label: `${text}: ${summaryOf(items)}`, text };
      }),
    [feed, format, summaryOf],
  );
  const circle = useMemo(() => ({ centre: area.home, radiusKm: area.radiusKm }), [area]);
  return (
    <MarketMap
      label={t('feed.mapLabel')}
      size="large"
      pins={pins}
      circle={circle}
      onPinsPress={onPick}
    />
  );
}
