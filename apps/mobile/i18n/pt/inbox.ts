import type { Translation } from '../catalogue';

export const inbox: Translation<'inbox'> = {
  title: 'Avisos',
  unread: 'Novo',
  markAllRead: 'Marcar tudo como lido',
  opening: 'Anúncio',
  empty: {
    title: 'Nada por aqui ainda',
    seller: 'Ofertas, mensagens e novidades das suas coletas chegam aqui.',
    buyer: 'Anúncios perto de você e respostas às suas ofertas chegam aqui.',
  },
};
