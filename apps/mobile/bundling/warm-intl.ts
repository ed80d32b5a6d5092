// A browser lists every locale it knows before it makes its first formatter, which takes a slow phone
// a twentieth of a second. The list is shared within a tab, so another core can make it meanwhile.
const SCRIPT = 'new Intl.NumberFormat(); new Intl.DateTimeFormat(); close()';

new Worker(URL.createObjectURL(new Blob([SCRIPT], { type: 'text/javascript' })));
