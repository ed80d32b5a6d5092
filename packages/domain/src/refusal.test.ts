import { expect, test } from 'vitest';
import { requestFormSchema } from './deal/commands';
import { requiredText } from './fields';
import { check } from './refusal';

test('too much is not reported as missing', () => {
  const photoIds = Array.from({ length: 9 }, (_, at) => `photoNumber${at}`);
  expect(check(requiredText(3), 'four')).toMatchObject({ code: 'textTooLong', params: { max: 3 } });
  expect(check(requiredText(3), ' ')).toMatchObject({ code: 'required' });
  expect(check(requestFormSchema, { photoIds })).toMatchObject({
    code: 'tooMany',
    params: { max: 8 },
  });
});
