import type { Translation } from '../catalogue';

export const contact: Translation<'contact'> = {
  call: 'Ligar',
  cannotOpen: 'Este aparelho não conseguiu abrir. O número é {{number}}.',
  offer: 'Compartilhar meu número',
  title: 'Deixar {{name}} ligar para você?',
  message:
    'Só {{name}} vê seu número, e o app o mostra só durante este serviço. Mesmo assim, pode anotá-lo.',
  number: 'Número de telefone',
  onWhatsApp: 'Também pelo WhatsApp',
  share: 'Compartilhar',
  shared: '{{name}} pode ver seu número, {{number}}.',
  stop: 'Ocultar meu número',
  renamed: '{{former}} mudou o nome para {{name}}. É a mesma conta.',
};
