export const doorstep = {
  flat: {
    label: 'Flat, building or landmark',
    hint: 'It helps the collector to find your door.',
    add: 'Add flat or landmark',
    correct: 'Correct flat or landmark',
    title: 'Where is your door?',
    save: 'Save address',
    saved: 'Address saved',
  },
  notHere: {
    action: '{{name}} is not here',
    title: 'Nobody at your door?',
    message:
      '{{name}} is told, and the arrival and any bill are undone. You can then wait, agree a new time or cancel.',
    confirm: 'Yes, nobody is here',
  },
  early: {
    title: 'Are you at the door now?',
    message: 'It is not the pickup time. {{name}} is told that you have arrived.',
    confirm: 'Yes, I am here',
  },
  thenNewTime: 'You can then agree a new time.',
  anotherTime: {
    label: 'Ask for another time',
    hint: 'The time above stands unless {{name}} agrees.',
  },
  again: {
    title: 'Open again. Does your quote stand?',
    stands: 'Yes, my quote stands',
  },
  questions: {
    ask: 'Ask the seller',
    forAll: 'Every collector nearby sees the answer.',
    send: 'Send question',
    sent: 'Question sent',
    asked: 'A collector asks',
    sendAnswer: 'Send answer',
    answered: 'Answer sent',
    line: '“{{question}}” {{answer}}',
    waiting: 'No answer yet',
    photoAdded: 'Photo added',
    noPhoto: 'No more photos',
    topic: {
      dry: 'Is it dry?',
      sorted: 'Is it clean and sorted?',
      works: 'Does it still work?',
      packed: 'Is it bagged or tied?',
      photo: 'One more photo, please',
    },
    answer: {
      yes: 'Yes',
      no: 'No',
      notSure: 'Not sure',
    },
  },
  today: {
    lumpSum: 'One price for everything',
    load: 'Today’s load: about {{load}}',
    both: '{{weight}} and {{pieces}}',
    goNext: 'Go here next',
    suggestedOrder: 'Use the suggested order',
  },
} as const;
