import type { Market } from '../market';
import { bucketRestored } from './bucket-restored';
import {
  addOperator,
  linkFirstOperator,
  listOperators,
  recoverOperator,
  removeOperator,
} from './operators';
import { importPrices } from './prices';

/** What the command line may do to a market, wherever that is open. Each gives lines to print. */
const TASKS = {
  addOperator,
  removeOperator,
  recoverOperator,
  linkFirstOperator,
  listOperators,
  importPrices,
  bucketRestored,
};

type Tasks = typeof TASKS;
type Perform = (market: Market, args: unknown) => Promise<string[]>;

export type Task = { [N in keyof Tasks]: { name: N; args: Parameters<Tasks[N]>[1] } }[keyof Tasks];

export function performTask(market: Market, { name, args }: Task): Promise<string[]> {
  return (TASKS[name] as Perform)(market, args);
}
