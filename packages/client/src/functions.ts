import {
  type CommandInput,
  type CommandName,
  type CommandReply,
  check,
  commandReplySchema,
  commands,
  documentId,
  documentSchema,
  isRefusalCode,
  ok,
  openingCommands,
  type Result,
  refuse,
} from '@junk-market/domain';
import { APP_VERSION_HEADER } from '@junk-market/domain/api/version';
import type { AxiosRequestConfig } from 'axios';
import { z } from 'zod';
import type { Cache } from './cache';
import type { Connection } from './connection';
import { LONG_TIMEOUT_MS, type Reply } from './http';

const refusalSchema = z.object({
  code: z.string(),
  field: z.string().optional(),
  params: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
});

/** The documents are read one by one, since a command is done even if one of them is unknown. */
const replySchema = commandReplySchema.extend({ documents: z.array(z.unknown()) });

function resultOf<T>(reply: Reply, output: z.ZodType<T>): Result<T> {
  if (!reply) return refuse('offline');
  if (reply.status === 200) {
    // A public hotspot answers 200 with its own page.
    if (typeof reply.data === 'string') return refuse('offline');
    const parsed = output.safeParse(reply.data);
    return parsed.success ? ok(parsed.data) : refuse('appTooOld');
  }
  const refusal = refusalSchema.safeParse(reply.data).data;
  if (!refusal) return refuse('serverFault');
  if (isRefusalCode(refusal.code)) return refuse(refusal.code, refusal.params, refusal.field);
  return refuse(reply.status < 500 ? 'appTooOld' : 'serverFault');
}

export interface PhotoUpload {
  /** A request's id, or `PROFILE_PHOTOS`. */
  scope: string;
  photoId: string;
  body: unknown;
  onProgress?(fraction: number): void;
}

interface Attempt {
  /** The command, its input, and what the person could see when they sent it. */
  intent: string;
  commandId: string;
  sending?: Promise<Result<CommandReply>>;
}

/** Calls to the server functions. Nothing here throws: every failure is a refusal to show. */
export class Functions {
  /** The last command that is not known to be done: for each request, and for the account. */
  private readonly attempts = new Map<string | undefined, Attempt>();

  constructor(
    private readonly connection: Connection,
    private readonly cache: Cache,
    private readonly newId: () => string,
  ) {}

  async call<T>(config: AxiosRequestConfig, output: z.ZodType<T>): Promise<Result<T>> {
    if (this.connection.status.network === 'offline') return refuse('offline');
    const headers = { ...config.headers, [APP_VERSION_HEADER]: this.connection.appVersion };
    const reply = await this.connection.sendWithRetries({ ...config, headers });
    const result = resultOf(reply, output);
    if (!result.ok && result.code === 'appTooOld') this.connection.noteUnreadable();
    return result;
  }

  /**
   * A second tap, or a tap after a lost reply, repeats the command under the same id. It is a new
   * command once the person has sent another on that subject, or can see that it has moved on.
   */
  send<N extends CommandName>(name: N, input: CommandInput<N>): Promise<Result<CommandReply>> {
    const checked = check<{ requestId?: string }>(commands[name] as z.ZodType<object>, input);
    if (!checked.ok) return Promise.resolve(checked);
    const { requestId } = checked.value;
    // A request is published only once, so its arrival does not make the same tap a new command.
    const seen = name in openingCommands ? [] : this.versionsSeen(requestId);
    const intent = JSON.stringify([name, checked.value, seen]);
    const last = this.attempts.get(requestId);
    const attempt: Attempt = last?.intent === intent ? last : { intent, commandId: this.newId() };
    this.attempts.set(requestId, attempt);
    attempt.sending ??= this.post(name, checked.value, attempt.commandId).then((result) => {
      attempt.sending = undefined;
      // A refusal keeps the id, since an earlier try may have gone through unheard.
      if (result.ok && this.attempts.get(requestId) === attempt) this.attempts.delete(requestId);
      return result;
    });
    return attempt.sending;
  }

  uploadPhoto({ scope, photoId, body, onProgress }: PhotoUpload): Promise<Result<unknown>> {
    return this.call(
      {
        method: 'PUT',
        url: `/api/photos/${scope}/${photoId}`,
        data: body,
        headers: { 'Content-Type': 'image/jpeg' },
        timeout: LONG_TIMEOUT_MS,
        onUploadProgress: onProgress && (({ progress }) => onProgress(progress ?? 0)),
      },
      z.unknown(),
    );
  }

  /** Sends a command under an id that the caller keeps. */
  async post(name: CommandName, input: object, commandId: string): Promise<Result<CommandReply>> {
    const result = await this.call(
      { method: 'POST', url: `/api/commands/${name}`, data: { ...input, commandId } },
      replySchema,
    );
    if (!result.ok) return result;
    const documents = result.value.documents.flatMap(
      (body) => documentSchema.safeParse(body).data ?? [],
    );
    if (documents.length < result.value.documents.length) this.connection.noteUnreadable();
    this.cache.apply(documents);
    return ok({ ...result.value, documents });
  }

  /** What the device shows of a request, or with no id of the account. */
  private versionsSeen(requestId: string | undefined): string[] {
    const { userId } = this.connection.session;
    if (!requestId) return [`${this.cache.get('user', documentId.user(userId))?.version}`];
    const request = this.cache.get('request', documentId.request(requestId));
    const role = request?.sellerId === userId ? 'seller' : 'buyer';
    return (
      this.cache
        .ofRequest(requestId)
        // The feed may bring a message while its text still waits in the field beside an error.
        .filter((document) => document.type !== 'message' || document.by !== role)
        .flatMap((document) => ('version' in document ? `${document._id} ${document.version}` : []))
        .sort()
    );
  }
}
