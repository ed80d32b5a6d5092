// Naming the market's routes a second time puts them all in the shared chunk, so that no tap waits
// for a download. None runs until it is opened.
export const marketRoutes = require.context('../app/(market)', true, /^\.\/(?!operator).*\.tsx$/);
