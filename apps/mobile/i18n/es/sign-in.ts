import { introduction } from '@junk-market/domain/wording/introduction/es';
import type { Translation } from '../catalogue';

export const signIn: Translation<'signIn'> = {
  tagline: introduction.tagline,
  steps: introduction.steps,
  google: 'Entrar con Google',
  busy: 'Entrando…',
  failed: 'No se pudo entrar, intenta de nuevo',
  expired: 'Vuelve a entrar para seguir. Tus borradores están guardados.',
  language: 'Idioma',
  languageFailed: 'No se pudo descargar ese idioma. Revisa tu conexión e intenta de nuevo.',
  privacy: introduction.privacy,
  tryOut: {
    title: 'Modo de prueba',
    about:
      'Esta copia solo funciona en tu computadora. Cualquiera puede entrar con cualquier nombre.',
    samples: 'Usa una persona de ejemplo',
    seller: 'Vendedor',
    buyer: 'Reciclador',
    name: 'O escribe cualquier nombre',
    nameMissing: 'Primero escribe un nombre',
    signIn: 'Entrar',
    secondWindow: 'Prueba la otra parte en otra ventana',
  },
};
