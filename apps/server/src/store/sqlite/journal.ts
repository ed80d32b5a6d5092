// A commit appends one row to the journal, which costs a few neighbouring pages, where putting each
// document and channel in its place would cost a page apiece. That is left for the filer.
import { type Header, headerOf, type Revision, storedRevision } from './revision';

export interface Change {
  id: string;
  seq: number;
  /** Undefined if the document was deleted. */
  revision: Revision | undefined;
}

/** As SQL, over the table `sequence`: the latest change, whether or not it has been filed. */
export const LATEST_CHANGE = 'max(head, (SELECT ifnull(max(seq), 0) FROM journal))';

type Heading = [id: string, seq: number, expiresAt?: number | null, header?: Header];

/** Each change is two lines of JSON: a heading, and the document unless it was deleted. */
export function formatChanges(changes: Iterable<Change>): string {
  let lines = '';
  for (const { id, seq, revision } of changes) {
    const heading: Heading = revision
      ? [id, seq, revision.expiresAt, headerOf(revision)]
      : [id, seq];
    lines += `${JSON.stringify(heading)}\n${revision?.json ?? ''}\n`;
  }
  return lines;
}

export function* parseChanges(lines: string): Iterable<Change> {
  for (const [, heading = '', json = ''] of lines.matchAll(/([^\n]+)\n([^\n]*)\n/g)) {
    const [id, seq, expiresAt = null, header] = JSON.parse(heading) as Heading;
    yield { id, seq, revision: header && storedRevision(header, expiresAt, json) };
  }
}
