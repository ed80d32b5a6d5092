export const introduction = {
  appName: 'Mercado da Sucata',
  tagline: 'Venda seus recicláveis para quem paga mais.',
  steps: {
    photo: 'Tire uma foto',
    quotes: 'Escolha um preço',
    paid: 'Receba na sua porta',
  },
  privacy: 'Privacidade e contato',
};
