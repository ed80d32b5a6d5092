import type { Translation } from '../catalogue';

export const doorstep: Translation<'doorstep'> = {
  flat: {
    label: 'Apartamento, prédio ou referência',
    hint: 'Ajuda o catador a achar sua porta.',
    add: 'Adicionar apartamento ou referência',
    correct: 'Corrigir apartamento ou referência',
    title: 'Onde fica sua porta?',
    save: 'Salvar endereço',
    saved: 'Endereço salvo',
  },
  notHere: {
    action: '{{name}} não está aqui',
    title: 'Ninguém na sua porta?',
    message:
      'Avisamos {{name}}, e a chegada e qualquer nota são desfeitas. Depois você pode esperar, combinar outro horário ou cancelar.',
    confirm: 'Sim, não há ninguém',
  },
  early: {
    title: 'Você está na porta agora?',
    message: 'Não é o horário da coleta. Avisamos {{name}} que você chegou.',
    confirm: 'Sim, estou aqui',
  },
  thenNewTime: 'Depois vocês podem combinar outro horário.',
  anotherTime: {
    label: 'Pedir outro horário',
    hint: 'O horário acima vale se {{name}} não concordar.',
  },
  again: {
    title: 'Aberto de novo. Sua oferta continua valendo?',
    stands: 'Sim, minha oferta vale',
  },
  questions: {
    ask: 'Perguntar a quem vende',
    forAll: 'Todos os catadores por perto veem a resposta.',
    send: 'Enviar pergunta',
    sent: 'Pergunta enviada',
    asked: 'Um catador pergunta',
    sendAnswer: 'Enviar resposta',
    answered: 'Resposta enviada',
    line: '“{{question}}” — {{answer}}',
    waiting: 'Ainda sem resposta',
    photoAdded: 'Foto adicionada',
    noPhoto: 'Não há mais fotos',
    topic: {
      dry: 'Está seco?',
      sorted: 'Está limpo e separado?',
      works: 'Ainda funciona?',
      packed: 'Está ensacado ou amarrado?',
      photo: 'Mais uma foto, por favor',
    },
    answer: {
      yes: 'Sim',
      no: 'Não',
      notSure: 'Não sei',
    },
  },
  today: {
    lumpSum: 'Um preço por tudo',
    load: 'Carga de hoje: cerca de {{load}}',
    both: '{{weight}} e {{pieces}}',
    goNext: 'Ir aqui primeiro',
    suggestedOrder: 'Usar a ordem sugerida',
  },
};
