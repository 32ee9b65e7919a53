import getInitials from '../../src/utils/getInitials';

test.each([
  ['Harbour Foods Ltd', 'HF'],
  [' élodie ', 'É'],
  ["O'Neil & Sons", 'OS'],
  ['(Unit) 7', 'U7'],
  ['🔌', ''],
])('reduces "%s" to "%s"', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
