export interface TextFile {
  /** With its extension, such as `deals.csv`. */
  name: string;
  mimeType: string;
  text: string;
}

export interface Page {
  /** A file name without an extension. */
  name: string;
  html: string;
}

export type PickedText =
  { status: 'picked'; name: string; text: string } | { status: 'cancelled' } | { status: 'failed' };
