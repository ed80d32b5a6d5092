const COMMA_LANGUAGES =
  'af az be bg bs ca cs da de el es et eu fi fr gl hr hu hy id is it ka kk km ky lo lt lv mk nb nl nn no pl pt ro ru sk sl sq sr sv tr uk uz vi';

/** Regions that differ from their language. */
const EXCEPTIONS =
  'es-419 es-do es-gt es-hn es-mx es-ni es-pa es-pe es-pr es-sv es-us de-ch de-li it-ch en-za ar-dz ar-lb ar-ly ar-ma ar-tn';

export function decimalMark(locale: string): '.' | ',' {
  const [language = '', ...subtags] = locale.toLowerCase().split(/[-_]/);
  const usual = COMMA_LANGUAGES.split(' ').includes(language);
  const excepted = subtags.some((region) =>
    EXCEPTIONS.split(' ').includes(`${language}-${region}`),
  );
  return usual === excepted ? '.' : ',';
}
