import { compactReference, getReferenceError } from './paymentReference';

test.each([
  '7K2M-9QXD-4TBW-H3RF',
  ' 7k2m 9qxd 4tbw h3rf\n',
  '7K2M–9QXD–4TBW–H3RF',
  'My Nearside payment reference for Module 1: 7K2M-9QXD-4TBW-H3RF',
])('reads %j as one reference', (input) => {
  expect(compactReference(input)).toBe('7K2M9QXD4TBWH3RF');
  expect(getReferenceError(input)).toBeNull();
});

test('asks for a reference when the input is blank', () => {
  expect(getReferenceError(' - ')).toBe('Enter your payment reference');
});

test('says how many characters a short reference has', () => {
  expect(getReferenceError('7K2M-9QXD')).toBe(
    'A reference has 16 letters and numbers. This has 8.',
  );
});
