import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useFormat } from '@/i18n/use-format';
import { useConfig } from '@/market/session/client';
import { environment } from '@/market/session/environment';
import { type MapLabels, MapView, type MapViewProps } from '@/platform/map';

/** Of the window's height, so that there is always some page beside the map to scroll by. */
const SHARE = { small: 0.28, regular: 0.35, large: 0.55 };

interface MarketMapProps
  extends Omit<MapViewProps, 'labels' | 'mapStyle' | 'attribution' | 'style'> {
  /** What the map shows, for a screen reader. */
  label: string;
  size?: keyof typeof SHARE;
}

export function MarketMap({ label, size = 'regular', around, ...map }: MarketMapProps): ReactNode {
  const { t } = useTranslation('market', { keyPrefix: 'map' });
  const format = useFormat();
  const { mapStyleUrl, mapAttribution, mapCentre } = useConfig();
  const { height } = useWindowDimensions();
  const labels = useMemo<MapLabels>(
    () => ({
      map: label,
      zoomIn: t('zoomIn'),
      zoomOut: t('zoomOut'),
      recentre: t('recentre'),
      unavailable: t('unavailable'),
      group: (count) => t('group', { count }),
      distance: (metres) =>
        metres < 1000 ? t('metres', { metres }) : format.distance(metres / 1000),
    }),
    [label, t, format],
  );
  return (
    <MapView
      {...map}
      labels={labels}
      mapStyle={mapStyleUrl && new URL(mapStyleUrl, environment.serverUrl).href}
      attribution={mapAttribution}
      around={around ?? mapCentre}
      style={{ height: Math.round(height * SHARE[size]) }}
    />
  );
}
