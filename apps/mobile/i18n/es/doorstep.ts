import type { Translation } from '../catalogue';

export const doorstep: Translation<'doorstep'> = {
  flat: {
    label: 'Departamento, edificio o referencia',
    hint: 'Ayuda al reciclador a encontrar tu puerta.',
    add: 'Agregar departamento o referencia',
    correct: 'Corregir departamento o referencia',
    title: '¿Dónde está tu puerta?',
    save: 'Guardar dirección',
    saved: 'Dirección guardada',
  },
  notHere: {
    action: '{{name}} no está aquí',
    title: '¿No hay nadie en tu puerta?',
    message:
      'Se avisa a {{name}} y se anulan la llegada y cualquier cuenta. Luego puedes esperar, acordar otro horario o cancelar.',
    confirm: 'Sí, no hay nadie',
  },
  early: {
    title: '¿Estás en la puerta ahora?',
    message: 'No es el horario de la recolección. Se avisa a {{name}} que llegaste.',
    confirm: 'Sí, estoy aquí',
  },
  thenNewTime: 'Luego pueden acordar otro horario.',
  anotherTime: {
    label: 'Pedir otro horario',
    hint: 'El horario de arriba se mantiene si {{name}} no acepta.',
  },
  again: {
    title: 'Abierto de nuevo. ¿Mantienes tu oferta?',
    stands: 'Sí, mantengo mi oferta',
  },
  questions: {
    ask: 'Preguntar a quien vende',
    forAll: 'Todos los recicladores cercanos ven la respuesta.',
    send: 'Enviar pregunta',
    sent: 'Pregunta enviada',
    asked: 'Un reciclador pregunta',
    sendAnswer: 'Enviar respuesta',
    answered: 'Respuesta enviada',
    line: '«{{question}}» {{answer}}',
    waiting: 'Aún sin respuesta',
    photoAdded: 'Foto agregada',
    noPhoto: 'No hay más fotos',
    topic: {
      dry: '¿Está seco?',
      sorted: '¿Está limpio y separado?',
      works: '¿Todavía funciona?',
      packed: '¿Está embolsado o atado?',
      photo: 'Una foto más, por favor',
    },
    answer: {
      yes: 'Sí',
      no: 'No',
      notSure: 'No sé',
    },
  },
  today: {
    lumpSum: 'Un precio por todo',
    load: 'Carga de hoy: aprox. {{load}}',
    both: '{{weight}} y {{pieces}}',
    goNext: 'Ir aquí primero',
    suggestedOrder: 'Usar el orden sugerido',
  },
};
