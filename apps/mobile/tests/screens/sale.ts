import { screen } from '@testing-library/react-native';
import { chooseDateTime, dragPin, layOutMaps, tapMap, travelTo } from '../phone/events';
import { phone } from '../phone/state';
import { openAs } from './app';
import { market } from './market';
import { received, takePhoto } from './steps';
import { eventually, heading, labelled, press, sees, type } from './user';

const MINUTE = 60_000;
const LINE = { name: 'Cardboard', materialId: 'cardboard', unit: 'kg', item: 0 };

async function rate(name, stars) {
  await sees(`Tap a star to rate ${name}`);
  await press(stars, 'radio');
}

async function placePin(from, to) {
  await layOutMaps();
  await labelled('Pickup place');
  await eventually(() => tapMap(from));
  await eventually(() => dragPin(to));
}

async function chooseWindow(day) {
  await press(/^Another time/, 'radio');
  await chooseDateTime('Date', new Date(`${day}T12:00`));
  await chooseDateTime('From', new Date(`${day}T10:15`));
  await chooseDateTime('Until', new Date(`${day}T13:45`));
}

test('the app plays the seller', async () => {
  const { seller, buyer } = await market.neighbours();
  const { tomorrow } = await market.about();
  await openAs(seller);
  await press('New request');
  await takePhoto();
  await press(/^Cardboard/, 'checkbox');
  await placePin(buyer.home, seller.home);
  await chooseWindow(tomorrow);
  await sees('Ready');
  await press('Publish');
  await heading('My requests');
  const { requestId, window } = await received(buyer, 'listing');
  expect(window).toMatchObject({ pickupDate: tomorrow, windowStart: '10:15', windowEnd: '13:45' });
  const buyerDoes = (command, input = {}) => market.send(buyer, command, { requestId, ...input });

  await press(/Cardboard/);
  await buyerDoes('quote', { listingRevision: 1, price: 5000 });
  await press('Accept $50.00 from Ravi');
  await press('Yes, accept');
  await received(buyer, 'address', seller.home);

  await buyerDoes('startTravel');
  await market.ping(buyer, requestId, buyer.home, Date.now());
  await press('See where they are');
  await layOutMaps();
  await sees('Arrives in about');
  const nearer = { ...buyer.home, lat: buyer.home.lat - 0.01 };
  await market.ping(buyer, requestId, nearer, Date.now());
  await eventually(() =>
    expect(
      screen.getAllByTestId('mapbox-marker').map(({ props }) => props.coordinate),
    ).toContainEqual([nearer.lng, nearer.lat]),
  );

  await press('Back');
  const { now } = Date;
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => now() + 3 * MINUTE);
  await press('See where they are');
  await sees(/^Last seen \d+ min ago$/).finally(() => clock.mockRestore());

  await buyerDoes('arrive');
  await buyerDoes('sendBill', { lines: [{ ...LINE, qty: 10_500, unitPrice: 500 }] });
  await press('Back');
  await press('Check the bill');
  await sees('10.5 kg × $5.00');
  await press('Confirm');
  await received(buyer, 'request', { stage: 'billConfirmed' });
  await buyerDoes('markPaid', { method: 'cash' });
  await press('Received');
  await rate('Ravi', '5 stars');
  await buyerDoes('rate', { stars: 4 });
  await sees('Completed');
});

test('the app plays the collector, with a number pad for every figure', async () => {
  const { seller, buyer } = await market.neighbours();
  await openAs(buyer);
  await sees('No requests near you');
  const requestId = await market.publish(seller);
  const sellerDoes = (command, input = {}) => market.send(seller, command, { requestId, ...input });
  const enter = async (label, figure) => {
    expect((await labelled(label)).props.inputMode).toBe('decimal');
    await type(label, figure);
  };

  await sees(/^1 request within/);
  await press('Map', 'checkbox');
  await layOutMaps();
  await eventually(() => screen.getByTestId('mapbox-marker'));
  await press('Quote');
  await enter('Your price', '50');
  await press('Send quote');
  const quote = await received(seller, 'quote', { price: 5000 });
  await sellerDoes('accept', { quoteId: quote.id, quoteRevision: quote.revision });

  await press('Start travel');
  await eventually(() => expect(phone.location.updates.size).toBe(1));
  await travelTo(buyer.home);
  await received(seller, 'locationPing', buyer.home);
  await press('Arrived');
  await eventually(() => expect(phone.location.updates.size).toBe(0));

  await press('Create bill');
  await enter('Quantity', '10.5');
  await enter('Unit price', '5');
  await press('Send bill');
  await received(seller, 'bill', { total: 5250 });
  await sellerDoes('confirmBill', { billNumber: 1 });

  await press('Mark paid in cash');
  const payment = await received(seller, 'payment', { method: 'cash' });
  await sellerDoes('answerPayment', { paymentId: payment.id, received: true });
  await rate('Malee', '4 stars');
  await sellerDoes('rate', { stars: 5 });
  await sees('Completed');
});

test('the collector asks first, arrives without a journey, and is told that he is not there', async () => {
  const { seller, buyer } = await market.neighbours();
  await openAs(buyer);
  const requestId = await market.publish(seller);
  const sellerDoes = (command, input = {}) => market.send(seller, command, { requestId, ...input });
  await press('Quote');
  await press('Ask the seller');
  await press('Send question');
  await sees('“Is it dry?” No answer yet');
  await sellerDoes('answerQuestion', { topic: 'dry', answer: 'yes' });
  await sees('“Is it dry?” Yes');

  await type('Your price', '50');
  await press('Send quote');
  const quote = await received(seller, 'quote');
  await sellerDoes('accept', { quoteId: quote.id, quoteRevision: quote.revision });
  await sellerDoes('correctAddress', { details: 'Flat 4B' });
  await sees('Flat 4B');
  await press('Arrived');
  await press('Yes, I am here');
  await received(seller, 'request', { stage: 'arrived' });
  expect(phone.location.updates.size).toBe(0);
  await sellerDoes('denyArrival');
  await sees(/^Malee does not see you at the door/);
});
