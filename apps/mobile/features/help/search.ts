export interface Searchable {
  question: string;
  answer: string;
  words?: string;
}

/** Case, accents, and the vowel marks that Arabic may leave out make no difference. */
function plain(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f\u064b-\u0655]/g, '')
    .toLowerCase();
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
  for (const word of plain(query).match(/[^\s.,?!¿¡؟،।"“”]+/g) ?? []) {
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
