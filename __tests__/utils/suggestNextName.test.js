import suggestNextName from '../../src/utils/suggestNextName';

test.each([
  ['Flat 7', 'Flat 8'],
  ['Flat 9', 'Flat 10'],
  ['Plot 09', 'Plot 10'],
  ['Bay 007', 'Bay 008'],
  ['Flat 7, Block 2', 'Flat 8, Block 2'],
  ['12 Mill Road, flat 3', '12 Mill Road, flat 4'],
  ['Block 2 garage 5 (rear)', 'Block 2 garage 6 (rear)'],
  ['Garage', 'Garage 2'],
])('follows "%s" with "%s"', (name, expectedName) => {
  expect(suggestNextName(name, [name])).toBe(expectedName);
});

test('skips names in use, in any letter case', () => {
  const usedNames = ['Flat 7', 'Flat 8', 'flat 9'];

  expect(suggestNextName('Flat 7', usedNames)).toBe('Flat 10');
});
