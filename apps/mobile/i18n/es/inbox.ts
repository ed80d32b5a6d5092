import type { Translation } from '../catalogue';

export const inbox: Translation<'inbox'> = {
  title: 'Avisos',
  unread: 'Nuevo',
  markAllRead: 'Marcar todo como leído',
  opening: 'Anuncio',
  empty: {
    title: 'Aún no hay nada',
    seller: 'Aquí llegan las ofertas, los mensajes y las novedades de tus recolecciones.',
    buyer: 'Aquí llegan los anuncios cercanos y las respuestas a tus ofertas.',
  },
};
