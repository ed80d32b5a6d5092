export const help = {
  title: 'Help',
  search: 'Search help',
  found_one: '{{count}} answer found',
  found_other: '{{count}} answers found',
  nothing: {
    title: 'No answer has those words',
    message: 'Try one simple word, such as “money” or “cancel”.',
  },
  topic: {
    operator: 'From this market',
    seller: 'Selling',
    buyer: 'Collecting',
    everyone: 'For everyone',
  },
  contact: {
    title: 'Ask a person',
    none: 'The people who run this market have not given a way to reach them yet.',
    call: 'Call them',
    write: 'Write to them',
  },
  // `words` are never shown: they are what else a person might type when looking for the answer.
  faq: {
    sell: {
      question: 'How do I sell my junk?',
      answer:
        'On Home, tap New request. Take a photo, tap the pictures of what you have, and choose the place and time. Collectors nearby send you prices. Accept one, and that collector comes, weighs and pays you.',
      words: 'start begin post publish scrap rubbish',
    },
    cost: {
      question: 'Do I have to pay anything?',
      answer:
        'No. The collector pays you. A seller never needs to send money or tell anyone a bank password or PIN. If someone asks, report them.',
      words: 'free fee charge cost commission scam',
    },
    weight: {
      question: 'I do not know how much it weighs',
      answer:
        'Guess, or tap Not sure. The collector weighs it at your door, and the bill uses that weight.',
      words: 'amount kilo kg estimate quantity',
    },
    choose: {
      question: 'Which quote should I choose?',
      answer:
        'The highest price is first. Also look at the stars, how often that collector turned up, and how often they kept to their quote. Nobody comes until you accept.',
      words: 'best offer price compare rating trust',
    },
    highQuote: {
      question: 'Why is there a warning on a high quote?',
      answer:
        'It is more than twice the usual price. Some people quote high to be chosen, and then offer less at the door. Look at the collector’s record first. A quote with no warning is not a promise: some things have no usual price.',
      words: 'too good expensive bait trick',
    },
    noQuotes: {
      question: 'Nobody has sent a quote',
      answer:
        'Your request stays open until its pickup time ends, and you can then post it again. A clear photo, a longer time window and a bigger pile all help.',
      words: 'no offers waiting expired',
    },
    door: {
      question: 'How do I know who is at my door?',
      answer:
        'You and your collector see the same four-digit code. Ask them to say it before you open. You do not have to let anyone in: the junk can be weighed outside.',
      words: 'safe safety stranger alone code',
    },
    cheated: {
      question: 'The bill is lower than the quote. Am I being cheated?',
      answer:
        'A quote is a guide, and the bill uses the real weight. The app warns you when a rate has dropped, or a weight is far from your estimate. See that the scale starts at zero. If the bill is wrong, tap Dispute. If you cannot agree, tap No deal and keep your junk.',
      words: 'wrong short weight less cheat unfair',
    },
    paid: {
      question: 'How do I get paid?',
      answer:
        'After you confirm the bill, the collector pays in cash where that is allowed, to your QR code, or by card if you have set that up. Tap Received only when the money is in your hand or in your own bank app. A picture on the collector’s phone is no proof.',
      words: 'money payment transfer screenshot',
    },
    late: {
      question: 'The collector has not come',
      answer:
        'Open the request and send a message. Once they set out, you see them on the map. You can cancel until they arrive, then post the request again.',
      words: 'late waiting where no show',
    },
    notHere: {
      question: 'The app says that the collector is here, but nobody is',
      answer:
        'Open the request and tap the button that says they are not here. You can then wait, agree a new time or cancel. If they have the wrong flat, correct it under Pickup. If they drop out, tap Post again, and the others who quoted are asked again.',
      words: 'arrived false wrong flat apartment number dropped',
    },
    heavy: {
      question: 'What about a fridge, batteries or heavy things?',
      answer:
        'Tap Needs carrying and give your floor. Do not lift them yourself. Leave a fridge whole, because its gas must be taken out safely. Do not open batteries. Erase old phones and computers first.',
      words: 'stairs lift carry dangerous washing machine television',
    },
    address: {
      question: 'Who can see my address?',
      answer:
        'Only the collector whose quote you accept, until the sale is paid or cancelled. Other collectors see your name, your photos and a spot within about 300 metres.',
      words: 'private privacy home location phone number',
    },
    findWork: {
      question: 'How do I find work?',
      answer:
        'Open Nearby. Tap a request. Send your price. If the seller picks you, the job is in Today.',
      words: 'start job buy quote offer',
    },
    approval: {
      question: 'Why am I waiting for approval?',
      answer:
        'In some markets the operator checks each new collector, because collectors go to people’s homes. Setting your working area is your application. Nearby shows where you stand. The operator can also invite you to a request outside your area.',
      words: 'apply approve declined withdrawn invited invitation',
    },
    emptyFeed: {
      question: 'I see no requests',
      answer:
        'Open Profile. Make “How far you go” bigger. Turn off Pause. Check that you have not left out some materials in Nearby.',
      words: 'empty nothing area radius distance filter',
    },
    ask: {
      question: 'Can I ask something before I quote?',
      answer:
        'Yes. Open the request, tap Ask the seller and choose a question. The seller reads it in their own language. Every collector sees the answer, so each question is asked only once.',
      words: 'question wet dry picture',
    },
    round: {
      question: 'Can I change the order of my stops?',
      answer:
        'Yes. In Today, tap Go here next on a stop. The suggested order starts from where you are, if location is on. With location off, or next door, tap Arrived without starting travel.',
      words: 'route round first load',
    },
    rateCard: {
      question: 'Must I type my prices every time?',
      answer:
        'No. Open Profile, then My rates. Put in your price for each material once. Quotes and bills then use those prices.',
      words: 'rates kilo fast quick',
    },
    atTheDoor: {
      question: 'What do I do at the pickup?',
      answer:
        'Tap Start travel when you leave. Tap Arrived at the door, and say the four-digit code. Weigh. Send the bill. When the seller confirms it, pay.',
      words: 'steps scale weight cash money',
    },
    wrongBill: {
      question: 'I sent a bill with a mistake',
      answer:
        'Open the job and tap Correct the bill. If the seller has already confirmed it, they must agree to the change. You can correct it until you pay. To leave out what a sack weighs, tap Take off sack.',
      words: 'typo wrong price weight change fix sack bag tare',
    },
    cannotCome: {
      question: 'I cannot come, or nobody is home',
      answer:
        "Open the job and tap “Can't come”, or at the door “Nobody home”. Then agree a new time. Sellers see how often you turn up. You can say that nobody is home only around the pickup time.",
      words: 'late broken sick closed',
    },
    worse: {
      question: 'The junk is not like the photo',
      answer:
        'Bill only what you take, at its real weight. Tell the seller why. If you cannot agree, tap No deal. You pay nothing until a bill is confirmed.',
      words: 'wet dirty different less dispute',
    },
    unacknowledged: {
      question: 'I paid, but the seller has not answered',
      answer:
        'Send them a message. With no answer, the sale goes into your History 14 days after you arrived, marked “Not acknowledged”. They can still answer on the receipt, and the people who run this market can settle it.',
      words: 'received confirm cash waiting receipt',
    },
    paidByMistake: {
      question: 'I marked it paid by mistake',
      answer: 'Open the job and tap “I have not paid yet”. You can do so until the seller answers.',
      words: 'undo wrong take back',
    },
    paymentCode: {
      question: 'Can I be paid by UPI, PromptPay or Pix?',
      answer:
        'Open Profile, then “Getting paid”. Add a picture of your QR code. In India, Thailand and Brazil you can type your ID instead, and your code carries the exact amount. After you confirm the bill, let the collector scan it from your phone.',
      words: 'bank key scan online',
    },
    rounding: {
      question: 'Why is the cash amount not the same as the bill?',
      answer:
        'Cash is rounded up or down to the smallest coin in use. The receipt shows the bill and the rounding. A transfer or a card pays the exact amount.',
      words: 'rounding coins cents paise',
    },
    tracking: {
      question: 'Who sees where I am?',
      answer:
        'Only the seller you are going to. It starts when you tap Start travel. It stops when you tap Arrived or turn back.',
      words: 'location gps map battery private',
    },
    change: {
      question: 'Can I cancel or change the time?',
      answer:
        'Yes. A seller can cancel until the collector arrives. A collector can cancel until they set out. After a quote is accepted, either of you can ask for a new time.',
      words: 'mistake edit stop reschedule day',
    },
    notifications: {
      question: 'How do I hear of news when the app is closed?',
      answer:
        'In Profile, tap Allow notifications, then Send a test. In an iPhone’s browser, first tap Share, then Add to Home Screen, and open the app from there. Your Inbox gets everything either way.',
      words: 'notification push alert ring sound silent missed install',
    },
    reach: {
      question: 'How do I call or write to the other person?',
      answer:
        'Open the job and tap Chat to send words or a photo. Tap “Share my number” to give the other person Call and WhatsApp buttons until the job is over. You get those buttons when they share theirs.',
      words: 'chat message phone number call whatsapp picture',
    },
    offline: {
      question: 'Does it work without internet?',
      answer:
        'You can see what was already loaded, and write a request. Arrived, a bill, a message and a rating wait on your phone, and go by themselves when the app is open and has a signal. If the job has changed by then, you are told and your work is kept. To publish, quote, accept or pay, you need internet.',
      words: 'offline signal network data wifi',
    },
    notice: {
      question: 'What is the message at the top of my screen?',
      answer:
        'It is a notice from the people who run this market, such as a day when nobody collects. Tap “Close” when you have read it.',
      words: 'notice news announcement banner loudspeaker',
    },
    reading: {
      question: 'The words are too small, or in the wrong language',
      answer:
        'Open Profile, then “Language and text size”. Quotes, bills and these answers can also be read aloud: tap the loudspeaker.',
      words: 'bigger large font eyes see read listen speak',
    },
    record: {
      question: 'What counts on a collector’s record?',
      answer:
        'A job counts once it is paid. Cancelling, blocking the seller or not coming counts as a missed pickup. Every bill that the seller answers counts, even after Dispute or No deal: a lower price, or leaving out something the seller has, breaks the quote. If a mark is unfair, ask the people who run this market to remove it.',
      words: 'reputation score history turned up mark unfair',
    },
    comment: {
      question: 'A rating or a comment is unfair',
      answer:
        'Tap the flag beside a comment to report it. The people who run this market can remove it. A comment from someone you block is not shown, but their stars count. A rating made after seeing the other side’s does not count.',
      words: 'review revenge threat insult delete',
    },
    trouble: {
      question: 'Someone was rude or dishonest',
      answer:
        'Tap their name, then report or block them. The people who run this market get your report. If you are in danger, call the police first.',
      words: 'abuse complain complaint unsafe cheat',
    },
    otherDevice: {
      question: 'How do I use my account on another device?',
      answer:
        'Open Profile, then My devices, then Add a device. Scan or type the code on the other one. Do the same to move from a chat app to your browser, or to the app on your Home Screen.',
      words: 'second phone computer tablet passkey password login',
    },
    lostPhone: {
      question: 'What if I lose my phone?',
      answer:
        'Get back in with your recovery card or passkey, or ask the operator for a new card. Then remove the lost phone under Profile, My devices. You can make a recovery card there today.',
      words: 'stolen broken locked out recover',
    },
    leave: {
      question: 'How do I delete my account?',
      answer:
        'Open Profile, then My data. You can download your data there too. You are hidden at once, and your data is erased within 30 days.',
      words: 'remove close erase copy privacy',
    },
  },
  privacy: {
    kept: {
      title: 'What is kept',
      text: 'Your sign-in id, name and picture, your contact if you give one, your settings and saved addresses, and your requests, photos, quotes, bills, payments, messages and ratings. They are kept so that the market can work, until you delete your account. A phone number that you share is kept only until that job is paid or cancelled.',
    },
    seen: {
      title: 'Who sees it',
      text: 'Collectors nearby see a request’s photos and items, the seller’s name and record, and a spot within about 300 metres. Only the chosen collector gets the address, until the sale is paid or cancelled. The people who run this market can look at a sale to settle a problem.',
    },
    location: {
      title: 'Your location',
      text: 'A collector’s position goes to one seller, from Start travel until they arrive or turn back. No other user sees where a collector starts from. The place hidden inside a photo is removed.',
    },
    services: {
      title: 'Other companies',
      text: 'The market signs you in itself, and keeps the kind of each device and when it was last used. Google or Apple does so only if you choose them. Where this market uses them, Stripe handles cards and payouts, Novu and Expo deliver notifications, Couchbase holds the database, and a map service gets the addresses you search for and the map areas you look at. The app has no adverts. In a browser, notifications pass through its maker, who cannot read them.',
    },
    rights: {
      title: 'Your copy, and deleting',
      text: 'Sign in, in the app or in a browser, and open Profile, then My data. There you can download your data or have it deleted. You are hidden at once, and it is erased within 30 days. The people you dealt with keep their receipts, without your name.',
    },
  },
} as const;
