const PARAMETER = /\{\{(\w+)\}\}/g;
const PLURAL = /_(zero|one|two|few|many|other)$/;
const SYMBOLS = /\b(kg|km|m|t|h|min)\b|CO₂/g;
/** The parameters that hold the number which chose a plural form. */
const COUNTED = ['count', 'amount'];
const COUNTS = Array.from({ length: 200 }, (_, count) => count);

interface Rules {
  code: string;
  sameAsEnglish?: string[];
}

/** Every message, by its dotted key. */
export function messagesOf(words: object, prefix = ''): Map<string, string> {
  return new Map(
    Object.entries(words).flatMap(([key, value]) =>
      typeof value === 'string'
        ? [[prefix + key, value]]
        : [...messagesOf(value, `${prefix}${key}.`)],
    ),
  );
}

/** The keys that a language needs, each with the English message that it stands for. */
function wantedIn(plurals: Intl.PluralRules, english: Map<string, string>): Map<string, string> {
  const forms = plurals.resolvedOptions().pluralCategories;
  return new Map(
    [...english].flatMap(([key, message]) => {
      if (!PLURAL.test(key)) return [[key, message]];
      const stem = key.replace(PLURAL, '');
      return forms.map((form) => {
        const own = `${stem}_${form}`;
        return [own, english.get(own) ?? english.get(`${stem}_other`)];
      });
    }),
  );
}

/** A form for just one number, such as Arabic's dual, may say that number in words. */
function standsForOneNumber(plurals: Intl.PluralRules, key: string): boolean {
  const form = key.match(PLURAL)?.[1];
  return COUNTS.filter((count) => plurals.select(count) === form).length === 1;
}

function parametersOf(message: string, ignored: string[]): string {
  const names = [...message.matchAll(PARAMETER)].map(([, name]) => name);
  return [...new Set(names.filter((name) => !ignored.includes(name)))].sort().join();
}

const hasWords = (message: string) =>
  /\p{L}/u.test(message.replace(PARAMETER, '').replace(SYMBOLS, ''));

/** What is wrong with a translation, as `key: fault` lines. */
export function faultsOfTranslation(source: object, translation: object, rules: Rules): string[] {
  const plurals = new Intl.PluralRules(rules.code);
  const english = messagesOf(source);
  const wanted = wantedIn(plurals, english);
  const given = messagesOf(translation);

  function faultOf(key: string): string | undefined {
    const [original, message] = [wanted.get(key), given.get(key)];
    if (original === undefined) return 'extra';
    if (message === undefined) return 'missing';
    if (message.trim() === '') return 'empty';
    const copied = message === original && !rules.sameAsEnglish?.includes(message);
    if (copied && hasWords(message)) return 'untranslated';
    const fullest = english.get(key.replace(PLURAL, '_other'));
    const ignored = standsForOneNumber(plurals, key) ? COUNTED : [];
    if (parametersOf(message, ignored) !== parametersOf(fullest, ignored)) {
      return 'other parameters';
    }
  }

  return [...new Set([...wanted.keys(), ...given.keys()])].flatMap((key) => {
    const fault = faultOf(key);
    return fault ? [`${key}: ${fault}`] : [];
  });
}
