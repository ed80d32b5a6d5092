import { materialNames } from '@junk-market/domain/wording/materials/es';
import type { Translation } from '../catalogue';

export const market: Translation<'market'> = {
  offline: 'No tienes internet. Esto es lo que se guardó en este dispositivo.',
  update: {
    title: 'Actualiza la app',
    required: 'Esta versión es demasiado antigua para este mercado. Tus borradores se conservan.',
    where: 'Descarga la nueva versión donde instalaste la app.',
    advised: 'Algunas novedades no se verán hasta que actualices la app.',
    action: 'Actualizar',
  },
  gone: {
    title: 'Este anuncio ya no está',
    message: 'Alguien lo tomó, se canceló o venció. Las ventas terminadas están en Historial.',
  },
  notKept: {
    title: 'Este anuncio no está en este dispositivo',
    message: 'Se abrirá cuando vuelva el internet.',
  },
  refusal: {
    outOfRange: 'Esto es demasiado grande o demasiado pequeño',
    invalidField: 'Algo falta o no es válido. Revísalo e intenta de nuevo',
    malformedBody: 'El servidor no pudo leer esto. Intenta de nuevo',
    serviceDown: 'Un servicio necesario no responde. Intenta de nuevo',
    storeUnavailable: 'El servidor no puede guardar ahora. Intenta de nuevo',
  },
  map: {
    zoomIn: 'Acercar',
    zoomOut: 'Alejar',
    recentre: 'Volver a centrar el mapa',
    unavailable: 'Este dispositivo no puede mostrar el mapa.',
    group_one: '{{count}} anuncio aquí',
    group_many: '{{count}} anuncios aquí',
    group_other: '{{count}} anuncios aquí',
    metres: '{{metres}} m',
  },
  category: {
    paper: 'Papel',
    plastic: 'Plástico',
    metal: 'Metal',
    glass: 'Vidrio',
    electronics: 'Aparatos',
    other: 'Otros',
  },
  material: materialNames,
};
