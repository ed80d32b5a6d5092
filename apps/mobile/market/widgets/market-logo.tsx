import type { ReactNode } from 'react';
import { environment } from '@/market/session/environment';
import { ImageView } from '@/ui/image';
import { sizes } from '@/ui/tokens';

const SIDES = { small: 64, large: 144 };

interface MarketLogoProps {
  /** Its address on the market's server. */
  path: string;
  /** Left out where the market's name stands beside it. */
  label?: string;
  size?: keyof typeof SIDES;
}

export function MarketLogo({ path, label = '', size = 'small' }: MarketLogoProps): ReactNode {
  const side = SIDES[size];
  return (
    <ImageView
      uri={environment.serverUrl + path}
      label={label}
      style={{ width: side, height: side, alignSelf: 'center', borderRadius: sizes.corner }}
    />
  );
}
