import type { MarketClient } from '@junk-market/client';
import { type Doc, MINUTE, type ServerConfig } from '@junk-market/domain';
import {
  type Context,
  createContext,
  useContext,
  useEffect,
  useState,
  useSyncExternalStore,
} from 'react';

export const ClientContext = createContext<MarketClient | undefined>(undefined);
export const ConfigContext = createContext<ServerConfig | undefined>(undefined);
export const UserContext = createContext<Doc<'user'> | undefined>(undefined);

function useProvided<T>(context: Context<T | undefined>): T {
  const value = useContext(context);
  if (!value) throw new Error('This screen must sit inside the signed-in layout.');
  return value;
}

export function useClient(): MarketClient {
  return useProvided(ClientContext);
}

export function useConfig(): ServerConfig {
  return useProvided(ConfigContext);
}

/** Not for the parts that Welcome shows, since there is no user yet. */
export function useUser(): Doc<'user'> {
  return useProvided(UserContext);
}

/** Follows one value of the client, which must keep its identity while it is unchanged. */
export function useClientValue<T>(read: (client: MarketClient) => T): T {
  const client = useClient();
  return useSyncExternalStore(client.subscribe, () => read(client));
}

/** True while still connecting, so that a start does not flash "You are offline". */
export function useOnline(): boolean {
  return useClientValue(({ status }) => status.network !== 'offline');
}

/** The server's time, read again every `everyMs`. */
export function useNow(everyMs: number = MINUTE): number {
  const client = useClient();
  const config = useConfig();
  const [now, setNow] = useState(() => client.now());
  // biome-ignore lint/correctness/useExhaustiveDependencies: each new config sets the client's clock
  useEffect(() => {
    const tick = () => setNow(client.now());
    tick();
    const timer = setInterval(tick, everyMs);
    return () => clearInterval(timer);
  }, [client, config, everyMs]);
  return now;
}
