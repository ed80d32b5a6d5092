// Loaded without any screen too, when the system wakes the app only to deliver a position.
import { activeClient } from '@/market/session/active-client';
import { handlePositions, stopTracking } from '@/platform/location';

handlePositions(async (position) => {
  const client = activeClient();
  const travelling = await client?.location.report(position, Math.max(0, Date.now() - position.at));
  if (!travelling || client?.status.session !== 'active') await stopTracking();
});
