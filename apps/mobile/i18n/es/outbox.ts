import type { Translation } from '../catalogue';

export const outbox: Translation<'outbox'> = {
  title: 'Aún sin enviar',
  count: 'Esperando envío: {{total}}',
  waiting: 'Esperando envío',
  explained:
    'Esto se guarda en este dispositivo. Se envía solo, en orden, cuando la app está abierta y hay señal.',
  unsaved: 'Tu teléfono está lleno: lo que espera se pierde si la app se cierra.',
  command: {
    arrive: 'Tu llegada',
    sendBill: 'Tu cuenta',
    rate: 'Tu calificación',
    sendMessage: 'Tu mensaje',
  },
  situation: '{{what}} espera para enviarse. Puede que {{name}} aún no lo sepa.',
  refused: 'No se pudo enviar',
  refusedWhat: '{{what}} no se pudo enviar. Se guarda en este dispositivo.',
  seeWhy: 'Ver por qué',
  changed: 'El trabajo cambió mientras esto esperaba.',
  openJob: 'Abrir el trabajo',
  remove: 'Quitar',
  removeTitle: '¿Quitarlo de este dispositivo?',
  removeMessage: 'No hay otra copia.',
  empty: {
    title: 'No hay nada en espera',
    message: 'Lo que haces sin señal espera aquí hasta que se envía.',
  },
  signOut: 'Aún sin enviar: {{total}}. Si cierras sesión ahora, se pierde.',
};
