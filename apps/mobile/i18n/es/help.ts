import type { Translation } from '../catalogue';

export const help: Translation<'help'> = {
  title: 'Ayuda',
  search: 'Buscar en la ayuda',
  found_one: '{{count}} respuesta encontrada',
  found_many: '{{count}} respuestas encontradas',
  found_other: '{{count}} respuestas encontradas',
  nothing: {
    title: 'Ninguna respuesta tiene esas palabras',
    message: 'Prueba con una palabra sencilla, como “dinero” o “cancelar”.',
  },
  topic: {
    operator: 'De este mercado',
    seller: 'Vender',
    buyer: 'Comprar',
    everyone: 'Para todos',
  },
  contact: {
    title: 'Pregunta a una persona',
    none: 'La administración del mercado aún no ha dado una forma de contacto.',
    call: 'Llamarles',
    write: 'Escribirles',
  },
  faq: {
    sell: {
      question: '¿Cómo vendo mis reciclables?',
      answer:
        'En “Inicio”, toca “Nuevo anuncio”. Toma una foto, toca los dibujos de lo que tienes y elige el lugar y la hora. Los recicladores cercanos te envían precios. Acepta uno, y esa persona llega, pesa y te paga.',
      words: 'empezar publicar vender chatarra fierro basura cachivaches',
    },
    cost: {
      question: '¿Tengo que pagar algo?',
      answer:
        'No. El reciclador te paga a ti. Para vender nunca hace falta enviar dinero ni dar la clave del banco o el PIN. Si alguien te lo pide, repórtalo.',
      words: 'gratis cuesta costo cobran comisión estafa',
    },
    weight: {
      question: 'No sé cuánto pesa',
      answer:
        'Calcula más o menos, o toca “No sé”. El reciclador lo pesa en tu puerta, y la cuenta usa ese peso.',
      words: 'cantidad kilos kg peso aproximado',
    },
    choose: {
      question: '¿Qué oferta elijo?',
      answer:
        'El precio más alto va primero. Mira también las estrellas, cuántas veces se presentó esa persona y cuántas cumplió su oferta. Nadie va hasta que aceptes.',
      words: 'mejor precio comparar escoger calificación confianza',
    },
    highQuote: {
      question: '¿Por qué una oferta alta lleva una advertencia?',
      answer:
        'Es más del doble del precio habitual. Hay quien oferta alto para que lo elijan y luego ofrece menos en la puerta. Mira primero el historial del reciclador. Que no haya advertencia no es garantía: algunas cosas no tienen precio habitual.',
      words: 'demasiado caro engaño gancho',
    },
    noQuotes: {
      question: 'Nadie ha enviado una oferta',
      answer:
        'Tu anuncio sigue abierto hasta que termine su horario, y luego puedes publicarlo otra vez. Ayudan una foto clara, un horario más amplio y más material.',
      words: 'sin ofertas esperando venció responde',
    },
    door: {
      question: '¿Cómo sé quién está en mi puerta?',
      answer:
        'Tú y tu reciclador ven el mismo código de cuatro números. Pídele que lo diga antes de abrir. No tienes que dejar entrar a nadie: se puede pesar afuera.',
      words: 'seguro seguridad desconocido sola solo clave',
    },
    cheated: {
      question: 'La cuenta es menor que la oferta. ¿Me están engañando?',
      answer:
        'La oferta es un cálculo, y la cuenta usa el peso real. La app te avisa si bajó un precio o si un peso está lejos de lo que calculaste. Fíjate que la balanza empiece en cero. Si la cuenta está mal, toca “Reclamar”. Si no hay acuerdo, toca “No hay trato” y quédate con tus cosas.',
      words: 'menos trampa robo engaño báscula injusto',
    },
    paid: {
      question: '¿Cómo me pagan?',
      answer:
        'Cuando confirmas la cuenta, el reciclador paga en efectivo si está permitido, a tu código QR, o con tarjeta si lo activaste. Toca “Lo recibí” solo cuando tengas el dinero en la mano o en la app de tu propio banco. Una imagen en el celular del reciclador no prueba nada.',
      words: 'dinero plata cobrar pago transferencia captura comprobante',
    },
    late: {
      question: 'El reciclador no ha llegado',
      answer:
        'Abre el anuncio y envía un mensaje. Cuando salga, lo verás en el mapa. Puedes cancelar hasta que llegue y publicar el anuncio otra vez.',
      words: 'tarde demora esperando dónde no vino',
    },
    notHere: {
      question: 'La app dice que el reciclador llegó, pero no hay nadie',
      answer:
        'Abre el anuncio y toca el botón que dice que no está aquí. Luego puedes esperar, acordar otro horario o cancelar. Si el departamento está mal, corrígelo junto a la dirección. Si abandona, toca “Publicar otra vez” y se pregunta de nuevo a quienes ofertaron.',
      words: 'llegada falsa departamento número equivocado',
    },
    heavy: {
      question: '¿Y un refrigerador, pilas o cosas pesadas?',
      answer:
        'Toca “Hay que cargarlo” e indica tu piso. No lo levantes tú. Deja el refrigerador entero, porque su gas se debe sacar con cuidado. No abras pilas ni baterías. Borra antes los celulares y las computadoras.',
      words: 'escaleras ascensor elevador peligro nevera heladera lavadora televisor',
    },
    address: {
      question: '¿Quién ve mi dirección?',
      answer:
        'Solo el reciclador cuya oferta aceptas, hasta que la venta se pague o se cancele. Los demás ven tu nombre, tus fotos y un punto a unos 300 metros como máximo.',
      words: 'privado privacidad casa domicilio ubicación teléfono',
    },
    findWork: {
      question: '¿Cómo consigo trabajo?',
      answer:
        'Abre “Cerca”. Toca un anuncio. Envía tu precio. Si te eligen, el trabajo aparece en “Hoy”.',
      words: 'empezar comprar ofertar clientes chamba',
    },
    approval: {
      question: '¿Por qué estoy esperando aprobación?',
      answer:
        'En algunos mercados la administración revisa a cada reciclador nuevo, porque va a las casas de la gente. Al fijar tu zona de trabajo envías tu solicitud. La lista de anuncios muestra cómo va. También pueden invitarte a un anuncio fuera de tu zona.',
      words: 'solicitud aprobar rechazado retirada invitación',
    },
    emptyFeed: {
      question: 'No veo anuncios',
      answer:
        'Abre “Perfil”. Aumenta “Hasta dónde vas”. Apaga “Pausar anuncios nuevos”. Revisa que no hayas dejado fuera materiales en “Cerca”.',
      words: 'vacío nada zona radio distancia filtro',
    },
    ask: {
      question: '¿Puedo preguntar algo antes de ofertar?',
      answer:
        'Sí. Abre el anuncio, toca “Preguntar a quien vende” y elige una pregunta. La lee en su propio idioma. Todos los recicladores ven la respuesta, así que cada pregunta se hace una sola vez.',
      words: 'pregunta mojado seco foto',
    },
    round: {
      question: '¿Puedo cambiar el orden de mis paradas?',
      answer:
        'Sí. En tu lista de hoy, toca “Ir aquí primero” en una parada. El orden sugerido empieza donde estás, si la ubicación está activa. Sin ubicación, o si es al lado, toca “Llegué” sin iniciar el viaje.',
      words: 'ruta recorrido primero carga',
    },
    rateCard: {
      question: '¿Tengo que escribir mis precios cada vez?',
      answer:
        'No. Abre “Perfil” y luego “Mis precios”. Pon una sola vez tu precio para cada material. Las ofertas y las cuentas usarán esos precios.',
      words: 'tarifa lista kilo rápido',
    },
    atTheDoor: {
      question: '¿Qué hago en la recolección?',
      answer:
        'Toca “Iniciar viaje” al salir. Toca “Llegué” en la puerta y di el código de cuatro números. Pesa. Envía la cuenta. Cuando la confirmen, paga.',
      words: 'pasos balanza báscula peso efectivo retiro',
    },
    wrongBill: {
      question: 'Envié una cuenta con un error',
      answer:
        'Abre el trabajo y toca “Corregir la cuenta”. Si ya está confirmada, quien vende debe aceptar el cambio. Puedes corregirla hasta que pagues. Para descontar lo que pesa un costal, toca “Restar costal”.',
      words: 'error precio peso cambiar arreglar costal bolsa tara',
    },
    cannotCome: {
      question: 'No puedo ir, o no hay nadie en casa',
      answer:
        'Abre el trabajo y toca “No puedo ir” o, en la puerta, “No hay nadie”. Luego acuerda otro horario. Quienes venden ven cuántas veces te presentas. Solo puedes avisar que no hay nadie cerca del horario de la recolección.',
      words: 'tarde avería enfermo cerrado no abren',
    },
    worse: {
      question: 'El material no es como en la foto',
      answer:
        'Pon en la cuenta solo lo que te llevas, con su peso real. Explica por qué. Si no hay acuerdo, toca “No hay trato”. No pagas nada hasta que se confirme una cuenta.',
      words: 'mojado sucio distinto diferente menos reclamo',
    },
    unacknowledged: {
      question: 'Pagué, pero quien vende no ha respondido',
      answer:
        'Envíale un mensaje. Sin respuesta, la venta pasa a tu historial 14 días después de tu llegada, con la marca “Sin confirmar”. Aún puede responder en el recibo, y quienes administran este mercado pueden resolverlo.',
      words: 'recibido confirmar efectivo esperar recibo',
    },
    paidByMistake: {
      question: 'Avisé que pagué por error',
      answer:
        'Abre la recolección y toca “Aún no he pagado”. Puedes hacerlo hasta que el vendedor responda.',
      words: 'deshacer equivocado retirar',
    },
    paymentCode: {
      question: '¿Me pueden pagar por transferencia?',
      answer:
        'Abre Perfil y luego “Cómo cobro”. Agrega una imagen de tu código QR. En India, Tailandia y Brasil también puedes escribir tu ID, y el código lleva el monto exacto. Después de confirmar la cuenta, deja que el reciclador lo escanee de tu teléfono.',
      words: 'banco clave escanear pix',
    },
    rounding: {
      question: '¿Por qué el efectivo no es igual a la cuenta?',
      answer:
        'El efectivo se redondea a la moneda más pequeña en uso. El recibo muestra la cuenta y el redondeo. Con transferencia o tarjeta se paga el monto exacto.',
      words: 'redondeo centavos monedas',
    },
    tracking: {
      question: '¿Quién ve dónde estoy?',
      answer:
        'Solo la persona a cuya casa vas. Empieza cuando tocas “Iniciar viaje”. Termina cuando tocas “Llegué” o te regresas.',
      words: 'ubicación gps mapa batería rastreo',
    },
    change: {
      question: '¿Puedo cancelar o cambiar la hora?',
      answer:
        'Sí. Quien vende puede cancelar hasta que llegue el reciclador. El reciclador puede cancelar antes de salir. Con la oferta aceptada, cualquiera de los dos puede pedir otro horario.',
      words: 'error editar anular reprogramar día fecha',
    },
    notifications: {
      question: '¿Cómo me entero de las novedades con la app cerrada?',
      answer:
        'En Perfil, toca Permitir notificaciones y luego Enviar una prueba. En el navegador de un iPhone, primero toca Compartir, luego Agregar a Inicio, y abre la app desde ahí. De todos modos, todo llega a Avisos.',
      words: 'notificación alerta aviso sonido silencio instalar',
    },
    reach: {
      question: '¿Cómo llamo o escribo a la otra persona?',
      answer:
        'Abre el trabajo y entra al chat para enviar texto o una foto. Toca “Compartir mi número” para darle a la otra persona los botones Llamar y WhatsApp hasta que termine el trabajo. Tú los ves cuando comparte el suyo.',
      words: 'chat mensaje teléfono celular llamada whatsapp imagen',
    },
    offline: {
      question: '¿Funciona sin internet?',
      answer:
        'Puedes ver lo que ya se cargó y escribir un anuncio. “Llegué”, una cuenta, un mensaje y una calificación esperan en tu teléfono y se envían solos cuando la app está abierta y hay señal. Si el trabajo cambió mientras tanto, te avisamos y no pierdes lo que hiciste. Para publicar, ofertar, aceptar o pagar necesitas internet.',
      words: 'conexión señal red datos saldo wifi',
    },
    notice: {
      question: '¿Qué es el mensaje de arriba de mi pantalla?',
      answer:
        'Es un aviso de la administración del mercado, por ejemplo de un día sin recolección. Toca “Cerrar” cuando lo hayas leído.',
      words: 'aviso noticia comunicado megáfono',
    },
    reading: {
      question: 'La letra es muy chica, o está en otro idioma',
      answer:
        'Abre “Perfil” y luego “Idioma y tamaño de letra”. También puedes escuchar las ofertas, las cuentas y estas respuestas: toca el altavoz.',
      words: 'agrandar grande pequeña vista leer voz español',
    },
    record: {
      question: '¿Qué cuenta en la reputación de un reciclador?',
      answer:
        'Un trabajo cuenta cuando se paga. Cancelar, bloquear a quien vende o no ir cuenta como recolección perdida. Toda cuenta que recibe respuesta vale, aunque se reclame o no haya trato: bajar el precio, o dejar fuera algo que la persona tiene, incumple la oferta. Si una falta es injusta, pide a quienes administran este mercado que la quiten.',
      words: 'historial puntaje presentó falta injusta',
    },
    comment: {
      question: 'Una calificación o un comentario es injusto',
      answer:
        'Toca la bandera junto a un comentario para reportarlo. Quienes administran este mercado pueden quitarlo. El comentario de alguien que bloqueas no se muestra, pero sus estrellas cuentan. Una calificación hecha después de ver la de la otra parte no cuenta.',
      words: 'reseña venganza amenaza insulto borrar',
    },
    trouble: {
      question: 'Alguien me trató mal o me engañó',
      answer:
        'Toca su nombre y luego reporta o bloquea. Tu reporte llega a la administración del mercado. Si estás en peligro, llama primero a la policía.',
      words: 'abuso queja denunciar denuncia grosero amenaza estafa',
    },
    otherDevice: {
      question: '¿Cómo uso mi cuenta en otro dispositivo?',
      answer:
        'Abre “Perfil”, “Mis dispositivos” y “Agregar un dispositivo”. Escanea o escribe el código en el otro. Haz lo mismo para pasar de una app de chat a tu navegador, o a la app de tu pantalla de inicio.',
      words: 'segundo teléfono computadora tableta llave contraseña',
    },
    lostPhone: {
      question: '¿Y si pierdo mi teléfono?',
      answer:
        'Vuelve a entrar con tu tarjeta de recuperación o tu llave de acceso, o pide otra tarjeta a la administración. Luego quita el teléfono perdido en “Perfil”, “Mis dispositivos”. Ahí puedes crear hoy tu tarjeta de recuperación.',
      words: 'robado roto recuperar',
    },
    leave: {
      question: '¿Cómo elimino mi cuenta?',
      answer:
        'Abre “Perfil” y luego “Mis datos”. Ahí también puedes descargar tus datos. Tu perfil se oculta de inmediato, y tus datos se borran en un máximo de 30 días.',
      words: 'eliminar borrar cerrar baja copia privacidad',
    },
  },
  privacy: {
    kept: {
      title: 'Qué se guarda',
      text: 'Tu identificador de acceso, nombre y foto, tu contacto si lo das, tus ajustes y direcciones guardadas, y tus anuncios, fotos, ofertas, cuentas, pagos, mensajes y calificaciones. Se guardan para que el mercado funcione, hasta que elimines tu cuenta. Un teléfono que compartes se guarda solo hasta que ese trabajo se paga o se cancela.',
    },
    seen: {
      title: 'Quién lo ve',
      text: 'Los recicladores cercanos ven las fotos y los artículos de un anuncio, el nombre y la reputación de quien vende, y un punto a unos 300 metros como máximo. Solo el reciclador elegido recibe la dirección, hasta que la venta se pague o se cancele. La administración del mercado puede ver una venta para resolver un problema.',
    },
    location: {
      title: 'Tu ubicación',
      text: 'La ubicación de un reciclador llega solo a quien le vende, desde “Iniciar viaje” hasta que llega o se regresa. Ningún otro usuario ve de dónde sale un reciclador. Se quita la ubicación oculta dentro de las fotos.',
    },
    services: {
      title: 'Otras empresas',
      text: 'Entras con el propio mercado, que guarda el tipo de cada dispositivo y su último uso. Google o Apple solo intervienen si los eliges. Si este mercado los usa, Stripe maneja las tarjetas y los depósitos, Novu y Expo entregan las notificaciones, Couchbase aloja la base de datos, y un servicio de mapas recibe las direcciones que buscas y las zonas del mapa que miras. La app no tiene publicidad. En un navegador, las notificaciones pasan por su fabricante, que no puede leerlas.',
    },
    rights: {
      title: 'Tu copia y el borrado',
      text: 'Entra desde la app o un navegador, y abre “Perfil” y luego “Mis datos”. Ahí puedes descargar tus datos o pedir que se borren. Tu perfil se oculta de inmediato, y se borran en un máximo de 30 días. Quienes trataron contigo conservan sus recibos, sin tu nombre.',
    },
  },
};
