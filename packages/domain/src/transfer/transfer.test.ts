import { checksum, withCrcTag } from 'promptparse';
import { expect, test } from 'vitest';
import { emvFields, idInCode, transferCode } from './codes';
import { parseTransferId } from './ids';

// From the Banco Central's "Manual de Padrões para Iniciação do Pix".
const PIX_KEY = '123e4567-e12b-12d1-a456-426655440000';
const PIX = `00020126580014br.gov.bcb.pix0136${PIX_KEY}5204000053039865802BR5913Fulano de Tal6008BRASILIA62070503***63041D3D`;
// From NPCI's "UPI Linking Specifications", shortened.
const UPI =
  'upi://pay?pa=nadeem@npci&pn=nadeem%20chinna&mc=0000&tn=Pay%20to%20mystar%20store&am=10&mam=null&cu=INR';
// The reference vectors of the promptpay-qr package, which Thai banks' apps read.
const PROMPT_PAY =
  '00020101021229370016A000000677010111011300660000000005802TH530376454044.226304E469';
const PROMPT_PAY_WALLET =
  '00020101021129390016A00000067701011103150123456789012345802TH530376463049781';

const withoutCheck = (code) => new Map([...emvFields(code)].filter(([id]) => id !== '63'));

test('a Pix code is the published one, and takes an amount', () => {
  expect(transferCode('pix', { id: PIX_KEY, name: 'Fulano de Tal' })).toBe(PIX);
  const code = transferCode('pix', { id: PIX_KEY, name: 'Conceição 🙂', amount: 33_358 });
  expect(withoutCheck(code)).toEqual(
    new Map([...withoutCheck(PIX), ['54', '333.58'], ['59', 'Conceicao']]),
  );
  expect(idInCode('pix', code)).toBe(PIX_KEY);
});

test.each([
  [{ id: '0000000000', amount: 422 }, PROMPT_PAY],
  [{ id: '012345678901234' }, PROMPT_PAY_WALLET],
])('a PromptPay code has the published fields (%#)', (transfer, published) => {
  const code = transferCode('promptPay', { name: '', ...transfer });
  expect(withoutCheck(code)).toEqual(withoutCheck(published));
  for (const whole of [code, published]) expect(checksum(whole.slice(0, -4))).toBe(whole.slice(-4));
});

test('a UPI code has the published parameters, and a name cannot add one', () => {
  const query = (code) => Object.fromEntries(new URL(code).searchParams);
  const { pa, pn, cu } = query(UPI);
  const code = transferCode('upi', { id: pa, name: pn, amount: 1000 });
  expect(query(code)).toEqual({ pa, pn, cu, am: '10.00' });
  expect(query(transferCode('upi', { id: pa, name: 'A&am=1', amount: 5 })).am).toBe('0.05');
});

test.each([
  ['pix', PIX, PIX_KEY],
  ['pix', PIX.replace('123e', '123f'), undefined],
  ['pix', withCrcTag('00020126080001xx-4', '63'), undefined],
  ['pix', PROMPT_PAY, undefined],
  ['upi', UPI, 'nadeem@npci'],
  ['upi', 'upi://pay?pn=A&pa=asha%40okaxis', 'asha@okaxis'],
  ['upi', 'https://example.org/?pa=a@b', undefined],
  ['promptPay', PROMPT_PAY, '0066000000000'],
  ['promptPay', PROMPT_PAY_WALLET, '012345678901234'],
])('the %s id in a code (%#)', (scheme, code, id) => {
  expect(idInCode(scheme, code)).toBe(id);
});

test.each([
  ['upi', ' Asha.K@okaxis ', 'asha.k@okaxis'],
  ['upi', 'asha@gmail.com', 'upiInvalid'],
  ['upi', 'a&am=1@ybl', 'upiInvalid'],
  ['promptPay', '081-234-5678', '0812345678'],
  ['promptPay', '+66 81 234 5678', '0812345678'],
  ['promptPay', '0066812345678', '0812345678'],
  ['promptPay', '1-2345-67890-12-1', '1234567890121'],
  ['promptPay', '1-2345-67890-12-3', 'promptPayInvalid'],
  ['promptPay', '081234567', 'promptPayInvalid'],
  ['pix', 'Ana@Example.com', 'ana@example.com'],
  ['pix', PIX_KEY, PIX_KEY],
  ['pix', '111.444.777-35', '11144477735'],
  ['pix', '111.444.777-36', 'pixInvalid'],
  ['pix', '11.222.333/0001-81', '11222333000181'],
  ['pix', '12.ABC.345/01DE-35', '12ABC34501DE35'],
  ['pix', '(11) 91234-5678', '+5511912345678'],
  ['pix', '52998224725', 'pixAmbiguous'],
  ['pix', '529.982.247-25', '52998224725'],
  ['pix', '+55 52998224725', '+5552998224725'],
])('%s: %s is %s', (scheme, typed, expected) => {
  const parsed = parseTransferId(scheme, typed);
  expect(parsed.ok ? parsed.value : parsed.code).toBe(expected);
});
