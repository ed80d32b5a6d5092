import type { Translation } from '../catalogue';

export const contact: Translation<'contact'> = {
  call: 'Llamar',
  cannotOpen: 'Este dispositivo no pudo abrirlo. El número es {{number}}.',
  offer: 'Compartir mi número',
  title: '¿Dejar que {{name}} te llame?',
  message:
    'Solo {{name}} ve tu número, y la app lo muestra solo durante este trabajo. Aun así puede anotarlo.',
  number: 'Número de teléfono',
  onWhatsApp: 'También por WhatsApp',
  share: 'Compartir',
  shared: '{{name}} puede ver tu número, {{number}}.',
  stop: 'Ocultar mi número',
  renamed: '{{former}} cambió su nombre a {{name}}. Es la misma cuenta de usuario.',
};
