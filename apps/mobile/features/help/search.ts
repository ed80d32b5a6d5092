export interface Searchable {
  question: string;
  answer: string;
  words?: string;
}

/** Case, accents, and the marks that Arabic and Hindi may leave out make no difference. */
function plain(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f\u064b-\u0655\u093c]/g, '')
    .toLowerCase();
}

const THAI = /[\u0e00-\u0e7f]/;

const wordsOf = (text: string): string[] => plain(text).match(/[^\s.,?!¿¡؟،।"“”]+/g) ?? [];

/** Thai is typed without spaces, so the entries' own search words are looked for inside it. */
function termsOf(query: string, entries: readonly Searchable[]): Set<string> {
  const inside = entries
    .flatMap(({ words = '' }) => wordsOf(words))
    .filter((word) => THAI.test(word) && plain(query).includes(word));
  return new Set([...wordsOf(query), ...inside]);
}

/**
 * The entries that answer `query`, best first. People type whole questions, so a word counts for
 * more the fewer entries have it, and for more in a question than in an answer.
 */
export function search<Entry extends Searchable>(
  entries: readonly Entry[],
  query: string,
): Entry[] {
  const ranked = entries.map((entry) => ({
    entry,
    heading: plain(`${entry.question} ${entry.words ?? ''}`),
    body: plain(entry.answer),
    score: 0,
  }));
  for (const word of termsOf(query, entries)) {
    const having = ranked.filter(
      ({ heading, body }) => heading.includes(word) || body.includes(word),
    );
    for (const match of having)
      match.score += (match.heading.includes(word) ? 2 : 1) / having.length;
  }
  const best = Math.max(...ranked.map(({ score }) => score));
  return ranked
    .filter(({ score }) => score > 0 && score >= best / 2)
    .sort((a, b) => b.score - a.score)
    .map(({ entry }) => entry);
}
