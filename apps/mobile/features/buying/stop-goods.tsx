import type { Job } from '@junk-market/client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format';
import { useRateText } from '@/market/deal/quote-terms';
import { useMaterials } from '@/market/hooks/materials';
import { Row, Stack } from '@/ui/layout';
import { MaterialPicture } from '@/ui/pictures/material-picture';
import { LeaderRow } from '@/ui/slip';
import { Text } from '@/ui/text';

const SHOWN = 5;

/** The seller's estimates at the agreed prices, and once there is a bill, what was weighed. */
export function StopGoods({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation(['doorstep', 'buying']);
  const format = useFormat();
  const { nameOf } = useMaterials();
  const { bill, items, acceptedQuote: quote, request } = job;
  const rateText = useRateText(request.currency);
  const goods = bill
    ? bill.lines.map((line) => ({ ...line, isGuess: false, rate: line.unitPrice }))
    : items.map((item, index) => ({ ...item, qty: item.estQty, rate: quote?.rates?.[index] }));
  return (
    <Stack gap="xs">
      {goods.slice(0, SHOWN).map((good, index) => {
        const amount = good.isGuess ? '?' : format.quantity(good.qty, good.unit);
        return (
          // biome-ignore lint/suspicious/noArrayIndexKey: an item is known by its position
          <Row key={index} wrap={false}>
            <MaterialPicture name={good.materialId} size="small" />
            <Stack grow>
              <LeaderRow
                label={nameOf(good)}
                value={amount}
                detail={good.rate === undefined ? undefined : rateText(good.rate, good.unit)}
              />
            </Stack>
          </Row>
        );
      })}
      {goods.length > SHOWN && (
        <Text>{t('buying:moreItems', { count: goods.length - SHOWN })}</Text>
      )}
      {!bill && quote && !quote.rates && <Text bold>{t('today.lumpSum')}</Text>}
    </Stack>
  );
}
