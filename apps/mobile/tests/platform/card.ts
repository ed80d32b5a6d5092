import { renderHook } from '@testing-library/react-native';
import { useCardPayment } from '@/platform/card';
import { phone } from '../phone/state';

const setup = { publishableKey: 'pk_test', clientSecret: 'pi_1_secret', merchantName: 'Mali' };
const pay = () => renderHook(() => useCardPayment(setup)).result.current.pay();

test("the sheet is shown for the bill's intent", async () => {
  phone.stripe.sheet = jest.fn(async () => ({}));
  expect(await pay()).toEqual({ status: 'paid' });
  expect(phone.stripe.sheet).toHaveBeenCalledWith('pi_1_secret');
});

test('closing the sheet is no refusal', async () => {
  expect(await pay()).toEqual({ status: 'cancelled' });
});

test("a refusal carries Stripe's reason in the payer's language", async () => {
  const error = {
    code: 'Failed',
    type: 'card_error',
    message: 'card_declined',
    localizedMessage: 'บัตรถูกปฏิเสธ',
  };
  phone.stripe.sheet = async () => ({ error });
  expect(await pay()).toEqual({ status: 'refused', reason: 'บัตรถูกปฏิเสธ' });
});

test('a sheet that cannot be prepared is not shown', async () => {
  phone.online = false;
  phone.stripe.sheet = jest.fn();
  expect(await pay()).toEqual({ status: 'unknown' });
  expect(phone.stripe.sheet).not.toHaveBeenCalled();
});

test.each([
  ['a crash in the library', () => Promise.reject(new Error('Activity is gone'))],
  ['a lost reply', async () => ({ error: { code: 'Failed', message: 'Connection lost' } })],
])('%s says nothing of whether the card was charged', async (_, sheet) => {
  phone.stripe.sheet = sheet;
  expect(await pay()).toEqual({ status: 'unknown' });
});
