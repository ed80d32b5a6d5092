/** How the market introduces itself, in the app and on the server's pages. */
export const introduction = {
  appName: 'Junk Market',
  tagline: 'Sell your junk to the collector who offers the most.',
  steps: {
    photo: 'Take a photo',
    quotes: 'Pick a price',
    paid: 'Get paid at your door',
  },
  privacy: 'Privacy and contact',
};
