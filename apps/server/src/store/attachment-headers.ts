/** An upload is cached by its reader alone, and a browser never runs it as a page. */
export function attachmentHeaders(contentType: string): Record<string, string> {
  const isPicture = /^image\/(jpeg|png|webp)$/.test(contentType);
  return {
    'content-type': contentType,
    'content-disposition': isPicture ? 'inline' : 'attachment',
    'content-security-policy': "default-src 'none'; sandbox",
    'x-content-type-options': 'nosniff',
    'cache-control': 'private, max-age=604800, immutable',
  };
}
