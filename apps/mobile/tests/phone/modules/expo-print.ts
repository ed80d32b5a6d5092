import type * as Library from 'expo-print';
import { nativeError } from '../native';
import { phone } from '../state';

export const printAsync: typeof Library.printAsync = async ({ html = '' }) => {
  if (phone.printing === 'cancels') throw nativeError('ERR_PRINT_INCOMPLETE');
  if (phone.printing === 'fails') throw nativeError('ERR_PRINTING_JOB_FAILED');
  phone.printed.push(html);
};

/** The "PDF" holds the HTML, so that a test can read it. */
export const printToFileAsync: typeof Library.printToFileAsync = async (options) => {
  if (phone.printing === 'fails') throw nativeError('ERR_PDF_NOT_RENDERED');
  const uri = 'file:///cache/Print/page.pdf';
  phone.files.set(uri, new Uint8Array(Buffer.from(options?.html ?? '')));
  return { uri, numberOfPages: 1 };
};
