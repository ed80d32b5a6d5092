export const introduction = {
  appName: 'Mercado de Reciclaje',
  tagline: 'Vende tus reciclables a quien te ofrezca más.',
  steps: {
    photo: 'Toma una foto',
    quotes: 'Elige un precio',
    paid: 'Cobra en tu puerta',
  },
  privacy: 'Privacidad y contacto',
};
