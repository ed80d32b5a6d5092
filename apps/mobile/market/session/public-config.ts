import { fetchConfig, storedConfig } from '@junk-market/client/session';
import type { ServerConfig } from '@junk-market/domain/api/config';
import { useCallback, useEffect, useState } from 'react';
import { adoptMarket } from '@/i18n/language';
import { environment } from './environment';

interface PublicConfig {
  /** The device's copy, until the server has answered. */
  config: ServerConfig | undefined;
  state: 'asking' | 'answered' | 'unreachable';
  ask(): Promise<void>;
}

/** The server's settings, for the screens that need no session. */
export function usePublicConfig(): PublicConfig {
  const [config, setConfig] = useState(() => storedConfig(environment));
  const [state, setState] = useState<PublicConfig['state']>('asking');
  const ask = useCallback(async () => {
    setState('asking');
    const answer = await fetchConfig(environment);
    if (answer) {
      setConfig(answer);
      adoptMarket(answer.marketName, answer.language);
    }
    setState(answer ? 'answered' : 'unreachable');
  }, []);
  useEffect(() => void ask(), [ask]);
  return { config, state, ask };
}
