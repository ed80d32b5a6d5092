import type { TransferScheme } from '@junk-market/domain';
import { type Transfer, transferCode } from '@junk-market/domain/transfer/codes';
import type { ReactNode } from 'react';
import { QrCode } from '@/market/widgets/qr-code';

interface TransferCodeProps extends Transfer {
  scheme: TransferScheme;
  label: string;
}

export function TransferCode({ scheme, label, ...transfer }: TransferCodeProps): ReactNode {
  return <QrCode text={transferCode(scheme, transfer)} label={label} />;
}
