import { qrSvg } from '@junk-market/design/qr';
import escapeHtml from 'escape-html';

interface PrintedCard {
  language: { code: string; rtl: boolean };
  title: string;
  marketName: string;
  link: string;
  code: string;
  notes: string[];
}

const STYLE = `
body { max-width: 85mm; margin: 10mm auto; padding: 6mm; border: 1px dashed; color: #000;
  background: #fff; font: 12pt/1.4 system-ui, sans-serif; text-align: center; overflow-wrap: anywhere }
h1 { margin: 0; font-size: 16pt }
p { margin: 2mm 0 }
svg { width: 55mm }
b { display: block; max-width: 15ch; margin: auto; font: bold 18pt/1.3 monospace }`;

const text = (words: string) => `<bdi>${escapeHtml(words)}</bdi>`;

/** A sign-in card as a page of its own, to print or save. All that it is given stays text. */
export function printedCard({
  language,
  title,
  marketName,
  link,
  code,
  notes,
}: PrintedCard): string {
  return `<!doctype html>
<html lang="${escapeHtml(language.code)}" dir="${language.rtl ? 'rtl' : 'ltr'}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)}</title>
<style>${STYLE}</style>
</head>
<body><p>${text(marketName)}</p><h1>${text(title)}</h1>${qrSvg(link)}<b dir="ltr">${escapeHtml(code)}</b>
${notes.map((note) => `<p>${text(note)}</p>`).join('')}</body>
</html>`;
}
