import {
  type CommandInput,
  type CommandName,
  type CommandReply,
  check,
  commandReplySchema,
  commands,
  isRefusalCode,
  ok,
  type Result,
  refuse,
} from '@junk-market/domain';
import type { AxiosRequestConfig } from 'axios';
import { z } from 'zod';
import type { Cache } from './cache';
import type { Connection } from './connection';

const refusalSchema = z.object({
  code: z.string(),
  field: z.string().optional(),
  params: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
});

/** Calls to the server functions. Nothing here throws: every failure is a refusal to show. */
export class Functions {
  private readonly underWay = new Map<string, Promise<Result<CommandReply>>>();
  private readonly undecidedIds = new Map<string, string>();

  constructor(
    private readonly connection: Connection,
    private readonly cache: Cache,
    private readonly newId: () => string,
  ) {}

  async call<T>(config: AxiosRequestConfig, output: z.ZodType<T>): Promise<Result<T>> {
    if (this.connection.status.network === 'offline') return refuse('offline');
    const reply = await this.connection.sendPatiently(config);
    if (!reply) return refuse('offline');
    if (reply.status === 200) {
      const parsed = output.safeParse(reply.data);
      return parsed.success ? ok(parsed.data) : refuse('serverFault');
    }
    const refusal = refusalSchema.safeParse(reply.data).data;
    if (!refusal || !isRefusalCode(refusal.code)) return refuse('serverFault');
    return refuse(refusal.code, refusal.params, refusal.field);
  }

  /** Repeated taps share one command, and so does a tap after a reply that was lost. */
  send<N extends CommandName>(name: N, input: CommandInput<N>): Promise<Result<CommandReply>> {
    const checked = check<object>(commands[name], input);
    if (!checked.ok) return Promise.resolve(checked);
    const key = JSON.stringify([name, checked.value]);
    const sending =
      this.underWay.get(key) ??
      this.sendOnce(name, checked.value, key).finally(() => this.underWay.delete(key));
    this.underWay.set(key, sending);
    return sending;
  }

  private async sendOnce(
    name: CommandName,
    input: object,
    key: string,
  ): Promise<Result<CommandReply>> {
    const commandId = this.undecidedIds.get(key) ?? this.newId();
    const result = await this.call(
      { method: 'POST', url: `/api/commands/${name}`, data: { ...input, commandId } },
      commandReplySchema,
    );
    // Once another command has gone through, the same tap means something new.
    if (result.ok) this.undecidedIds.clear();
    // Any refusal may be of a retry whose first try went through unheard.
    else this.undecidedIds.set(key, commandId);
    if (result.ok) this.cache.apply(result.value.documents);
    return result;
  }
}
