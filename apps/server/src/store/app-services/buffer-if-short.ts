import { Readable } from 'node:stream';
import { PAGE_BYTES } from '../store';

/**
 * A gateway sends a long poll's status before it knows that the poll will end well, so a short body
 * is awaited whole. A long one is streamed at the pace of its reader, and is never all in memory.
 */
export async function bufferIfShort(
  source: Readable,
  count: (bytes: number) => void,
): Promise<Buffer | Readable> {
  const chunks: Buffer[] = [];
  let bytes = 0;
  for await (const chunk of source.iterator({ destroyOnReturn: false })) {
    chunks.push(chunk);
    count(chunk.length);
    bytes += chunk.length;
    if (bytes > PAGE_BYTES) return Readable.from(all(), { objectMode: false });
  }
  return Buffer.concat(chunks);

  async function* all(): AsyncIterable<Buffer> {
    yield* chunks.splice(0);
    for await (const chunk of source) {
      count(chunk.length);
      yield chunk;
    }
  }
}
