import type { Translation } from '../catalogue';

export const history: Translation<'history'> = {
  title: 'Histórico',
  empty: {
    title: 'Nenhuma venda ainda',
    seller: 'Depois da primeira venda, você vê aqui quanto ganhou e reciclou.',
    buyer: 'Depois do primeiro serviço, você vê aqui quanto pagou e coletou.',
  },
  year: 'Últimos 12 meses',
  money: {
    seller: 'Você ganhou',
    buyer: 'Você pagou',
  },
  sales_one: '{{count}} venda',
  sales_many: '{{count}} vendas',
  sales_other: '{{count}} vendas',
  recycled: 'Reciclado',
  co2Avoided: 'CO₂ evitado',
  measure: {
    weight: 'Quilos',
    money: 'Dinheiro',
    co2Kg: 'CO₂',
  },
  byMonth: 'Por mês',
  co2Source:
    'O CO₂ é uma estimativa pelo WARM v15, da EPA dos EUA. Materiais sem fator lá ficam de fora.',
  byDay: 'Totais por dia',
  byMaterial: 'Totais por material',
  pair: '{{first}} · {{second}}',
  row: {
    seller: 'Você recebeu',
    buyer: 'Você pagou',
    refunded: 'Estornado',
    donation: 'Doação',
  },
  earlier: 'Ver vendas anteriores',
  receipt: {
    title: 'Recibo',
    number: 'Número do recibo',
    date: 'Data',
    paidBy: 'Pagamento',
    method: {
      cash: 'Dinheiro',
      card: 'Cartão',
      transfer: 'Transferência',
    },
    total: {
      seller: 'Você recebeu',
      buyer: 'Você pagou',
    },
    printedTotal: 'Pago a quem vendeu',
    refunded: 'Este pagamento com cartão foi estornado.',
    unacknowledged:
      'Pagamento sem confirmação. O catador diz que pagou e quem vendeu não respondeu.',
    print: 'Imprimir',
    share: 'Compartilhar',
    failed: 'Este aparelho não conseguiu fazer isso. Tente o outro botão.',
  },
  record: {
    title: 'Reputação',
    jobsDone: 'Serviços feitos',
    turnedUp: 'Compareceu',
    keptQuote: 'Cumpriu a oferta',
    share: '{{part}} de {{whole}}',
    verified: 'Perfil conferido pela administração do mercado.',
    comments: 'O que disseram',
    withheld: 'Comentários não mostrados: {{total}}. As estrelas deles ainda contam.',
    noComments: 'Nenhum comentário ainda.',
    by: {
      seller: 'Alguém que vendeu, {{month}}',
      buyer: 'Alguém que comprou, {{month}}',
    },
    earlier: 'Ver comentários anteriores',
    gone: {
      title: 'Esta pessoa não está mais aqui',
      message: 'A conta dela foi encerrada.',
    },
  },
};
