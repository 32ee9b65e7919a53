import {createEmailUrl, createPhoneUrl} from '../../src/utils/contactUrls';

test.each([
  ['07700 900123', 'tel:07700900123'],
  ['(0117) 496-0123', 'tel:01174960123'],
  ['+44 (0)117 496 0123', 'tel:+441174960123'],
  ['0117 496 0877 x204', 'tel:01174960877,204'],
])('dials %s as %s', (phone, expectedUrl) => {
  expect(createPhoneUrl(phone)).toBe(expectedUrl);
});

test('keeps a query in an email from becoming a header field', () => {
  expect(createEmailUrl('jo@firm.example?subject=hi')).toBe(
    'mailto:jo@firm.example%3Fsubject%3Dhi',
  );
});
