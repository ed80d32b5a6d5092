import type { Translation } from '../catalogue';

export const billing: Translation<'billing'> = {
  bill: {
    title: 'Cuenta',
    line: 'Línea {{number}}',
    name: 'Nombre',
    quantity: 'Cantidad',
    unit: 'Unidad',
    unitPrice: 'Precio por unidad',
    weighing: 'Pesada {{number}}',
    weighMore: 'Pesar más',
    takeOffSack: 'Restar costal',
    sack: 'Costal',
    sackOf: 'Costal {{number}}',
    agreed: 'Acordado: {{rate}}',
    lumpSum: 'Ofreciste {{price}} por todo.',
    belowLumpSum: 'Son {{difference}} menos que los {{price}} que ofreciste por todo.',
    lessThanQuoted: 'Esta cuenta no respeta tu oferta.',
    needsAgreement: '{{name}} ya confirmó la cuenta y debe aceptar cualquier cambio.',
    awaitsAgreement:
      'Tu corrección suma {{total}}. La cuenta sigue en {{confirmed}} si {{name}} no acepta.',
    takeBack: 'Retirar la corrección',
    declined:
      '{{name}} no aceptó tu corrección y la cuenta sigue en {{confirmed}}. Si está mal, abre Ayuda y pregunta a una persona.',
    amount: 'Importe',
    breaksQuote:
      'Esta cuenta paga menos de lo que ofreciste, o deja fuera algo de tu oferta. Enviarla puede verse en tu reputación.',
    belowQuote: 'Ofreciste {{price}}. Quien vende verá que esto es menos.',
    remove: 'Quitar {{name}}',
    removeTitle: '¿Quitar {{name}}?',
    removeMessage: 'Se pierde lo que escribiste ahí.',
    removeConfirm: 'Quitar',
    putBack: 'Agregar {{name}}',
    addLine: 'Agregar línea',
    addByPicture: 'Agregar con un dibujo',
    full: 'Una cuenta admite hasta {{max}} líneas.',
    scalePhoto: 'Foto de la balanza (opcional)',
    total: 'Pagas en total',
    send: 'Enviar cuenta',
    sent: 'Cuenta enviada',
    notThereYet: 'Podrás enviarla cuando llegues.',
    kept: 'Puedes enviar esta cuenta ahora. Espera en tu teléfono hasta que haya señal.',
    unsaved: 'Tu celular está lleno: esta cuenta se pierde si se cierra la app.',
  },
  payment: {
    scanOrCopy:
      'Escanea el código en el teléfono de {{name}}, o copia esto en la app de tu banco. Revisa allí el nombre antes de pagar.',
    copyId: 'Copiar',
    copyAmount: 'Copiar monto',
    copied: 'Copiado',
    notCopied: 'No se pudo copiar. Escríbelo a mano.',
    inCash: 'Pagas en efectivo',
    noCode:
      'Para cobrar por transferencia, {{name}} puede agregar un código de cobro en su teléfono.',
    cardUnknown:
      'El servicio de tarjetas no respondió. Si se cobró a la tarjeta, pronto lo verás aquí. Intentar de nuevo con tarjeta no cobra dos veces.',
    takeBack: {
      action: 'Aún no he pagado',
      title: '¿Retirar tu aviso de que pagaste {{amount}}?',
      message: 'Ya no le preguntaremos a {{name}} si lo recibió.',
      endsSale:
        'Ya es tarde para pagar de nuevo. La venta se cancelará por falta de pago y contará en tu historial.',
      confirm: 'Retirar aviso',
    },
    title: 'Pago',
    youPay: 'Pagas',
    youPaid: 'Pagaste',
    to: 'a {{name}}',
    cash: 'Ya pagué en efectivo',
    card: 'Pagar con tarjeta',
    transfer: 'Pagar por transferencia',
    payNow: 'Pagar {{amount}}',
    otherWay: 'Pagar de otra forma',
    code: 'Código de cobro de {{name}}',
    scanHint:
      'Escanea el código en el teléfono de {{name}} con la app de tu banco. Luego toca el botón de abajo.',
    transferHint: 'Pregunta a {{name}} adónde enviar el dinero. Luego toca el botón de abajo.',
    transferred: 'Ya hice la transferencia',
    cardFormFailed:
      'No se pudo cargar el formulario de la tarjeta. Intenta de nuevo o paga de otra forma.',
    cardGoingThrough: 'Procesando el pago con tarjeta…',
    failed: 'El pago no se completó',
    failure: {
      declined: 'La tarjeta fue rechazada. Intenta de nuevo o paga de otra forma.',
      notReceived: '{{name}} no recibió el dinero. Háblenlo y paga de nuevo.',
      byOperator:
        'Quienes administran este mercado concluyeron que {{name}} no recibió el pago. Paga de nuevo.',
      billChanged:
        'Se cobró a la tarjeta el total anterior a la corrección. Se te reembolsa, así que paga el nuevo total.',
      wrongAmount:
        'Se cobró un monto equivocado a la tarjeta. Pide el reembolso en Ayuda y paga de nuevo.',
    },
    done: {
      cash: 'Pagado en efectivo',
      card: 'Pagado con tarjeta',
      transfer: 'Pagado por transferencia',
      donation: 'Nada que pagar',
    },
    refunded: 'Se te reembolsa un pago de más con tarjeta.',
  },
};
