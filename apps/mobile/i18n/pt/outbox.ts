import type { Translation } from '../catalogue';

export const outbox: Translation<'outbox'> = {
  title: 'Ainda não enviado',
  count: 'Esperando envio: {{total}}',
  waiting: 'Esperando envio',
  explained:
    'Isto fica guardado neste aparelho. Vai sozinho, em ordem, quando o app está aberto e há sinal.',
  unsaved: 'Seu celular está cheio: o que está esperando se perde se o app fechar.',
  command: {
    arrive: 'Sua chegada',
    sendBill: 'Sua nota',
    rate: 'Sua avaliação',
    sendMessage: 'Sua mensagem',
  },
  situation: '{{what}} está esperando o envio. {{name}} pode ainda não ter recebido.',
  refused: 'Não foi possível enviar',
  refusedWhat: '{{what}} não pôde ser enviada. Fica guardada neste aparelho.',
  seeWhy: 'Ver por quê',
  changed: 'O serviço mudou enquanto isto esperava.',
  openJob: 'Abrir o serviço',
  remove: 'Remover',
  removeTitle: 'Remover deste aparelho?',
  removeMessage: 'Não há outra cópia.',
  empty: {
    title: 'Nada está esperando',
    message: 'O que você faz sem sinal espera aqui até ser enviado.',
  },
  signOut: 'Ainda não enviado: {{total}}. Se você sair agora, isso se perde.',
};
