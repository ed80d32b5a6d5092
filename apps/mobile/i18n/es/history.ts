import type { Translation } from '../catalogue';

export const history: Translation<'history'> = {
  title: 'Historial',
  empty: {
    title: 'Aún no hay ventas',
    seller: 'Después de tu primera venta verás aquí lo que ganaste y reciclaste.',
    buyer: 'Después de tu primer trabajo verás aquí lo que pagaste y recogiste.',
  },
  year: 'Últimos 12 meses',
  money: {
    seller: 'Ganaste',
    buyer: 'Pagaste',
  },
  sales_one: '{{count}} venta',
  sales_many: '{{count}} ventas',
  sales_other: '{{count}} ventas',
  recycled: 'Reciclado',
  co2Avoided: 'CO₂ evitado',
  measure: {
    weight: 'Kilos',
    money: 'Dinero',
    co2Kg: 'CO₂',
  },
  byMonth: 'Por mes',
  co2Source:
    'El CO₂ es un cálculo según WARM v15, de la EPA de EE. UU. No incluye los materiales que no tienen factor ahí.',
  byDay: 'Totales por día',
  byMaterial: 'Totales por material',
  pair: '{{first}} · {{second}}',
  row: {
    seller: 'Recibiste',
    buyer: 'Pagaste',
    refunded: 'Reembolsado',
    donation: 'Donación',
  },
  earlier: 'Ver ventas anteriores',
  receipt: {
    title: 'Recibo',
    number: 'Número de recibo',
    date: 'Fecha',
    paidBy: 'Pago',
    method: {
      cash: 'Efectivo',
      card: 'Tarjeta',
      transfer: 'Transferencia',
    },
    total: {
      seller: 'Recibiste',
      buyer: 'Pagaste',
    },
    printedTotal: 'Pagado a quien vendió',
    refunded: 'Este pago con tarjeta se reembolsó.',
    unacknowledged:
      'Pago sin confirmar. El reciclador dice que pagó y quien vende no ha respondido.',
    print: 'Imprimir',
    share: 'Compartir',
    failed: 'Este dispositivo no pudo hacerlo. Prueba el otro botón.',
  },
  record: {
    title: 'Reputación',
    jobsDone: 'Trabajos hechos',
    turnedUp: 'Se presentó',
    keptQuote: 'Cumplió la oferta',
    share: '{{part}} de {{whole}}',
    verified: 'Perfil revisado por la administración del mercado.',
    comments: 'Lo que dice la gente',
    withheld: 'Comentarios que no se muestran: {{total}}. Sus estrellas sí cuentan.',
    noComments: 'Aún no hay comentarios.',
    by: {
      seller: 'Alguien que vendió, {{month}}',
      buyer: 'Alguien que compró, {{month}}',
    },
    earlier: 'Ver comentarios anteriores',
    gone: {
      title: 'Esta persona ya no está',
      message: 'Su cuenta se cerró.',
    },
  },
};
