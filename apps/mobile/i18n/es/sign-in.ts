import { introduction } from '@junk-market/domain/wording/introduction/es';
import type { Translation } from '../catalogue';

export const signIn: Translation<'signIn'> = {
  tagline: introduction.tagline,
  steps: introduction.steps,
  name: 'Tu nombre',
  start: 'Empezar',
  invited: 'Las personas nuevas entran con una tarjeta de la administración.',
  join: {
    button: 'Tengo cuenta o tarjeta',
    title: 'Tu cuenta',
    byCard: 'Con tarjeta: apúntale con la cámara o escribe sus números.',
    byDevice:
      'Con un dispositivo con sesión abierta: abre ahí “Perfil” y luego “Mis dispositivos”.',
    byOperator: 'Si no tienes ninguno, pide otra tarjeta a la administración.',
    code: 'Código',
    next: 'Siguiente',
    passkey: 'Usar una llave de acceso',
    noPasskey: 'No se usó ninguna llave de acceso. Intenta de nuevo o usa un código.',
    as: '¿Eres {{name}}?',
    about:
      'Sirve una sola vez, así que usa tu propio teléfono. Si esta página se abrió dentro de una app de chat, ábrela primero en tu navegador.',
    already: 'Este dispositivo ya tiene la sesión de {{name}}. El código no se usó.',
    spent: 'Este dispositivo ya tiene una sesión abierta. Ese código ya no sirve.',
    someoneElse:
      'Este código es de {{name}}, pero este dispositivo tiene abierta otra cuenta. Para usarlo aquí, cierra sesión primero. El código no se usó.',
    operator: 'Administra este mercado',
    operatorAbout: 'Este enlace te da la administración. Sirve una sola vez.',
    becomeOperator: 'Asumir la administración',
  },
  google: 'Entrar con Google',
  busy: 'Entrando…',
  failed: 'No se pudo entrar, intenta de nuevo',
  expired: 'Vuelve a entrar para seguir. Tus borradores están guardados.',
  removed:
    'Se cerró la sesión de este dispositivo. Si tienes cuenta, vuelve a entrar con una tarjeta, una llave de acceso u otro dispositivo.',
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
