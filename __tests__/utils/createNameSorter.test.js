import {createNameSorter} from '../../src/utils/createNameSorter';

const buildRecords = names =>
  Object.fromEntries(names.map(name => [name, {id: name, name}]));

const OTHER_RECORDS = buildRecords(['Elm', 'Ash', 'Oak', 'Fir', 'Yew']);
const RECORDS = {...OTHER_RECORDS, ...buildRecords(['Box'])};

test.each([
  [
    'an added record',
    {...RECORDS, ...buildRecords(['Fig'])},
    'Ash Box Elm Fig Fir Oak Yew',
  ],
  [
    'a renamed record',
    {...RECORDS, Box: {id: 'Box', name: 'Zelkova'}},
    'Ash Elm Fir Oak Yew Zelkova',
  ],
  ['a removed record', OTHER_RECORDS, 'Ash Elm Fir Oak Yew'],
  ['entirely other records', buildRecords(['Pine', 'Lime']), 'Lime Pine'],
])(
  'sorts %s after an earlier call',
  (description, recordsById, expectedNames) => {
    const sortByName = createNameSorter();
    sortByName(RECORDS);

    const names = sortByName(recordsById).map(record => record.name);

    expect(names.join(' ')).toBe(expectedNames);
  },
);

test('sorts hundreds of new records, numbers by value', () => {
  const expectedNames = Array.from(
    {length: 300},
    (_, index) => `Flat ${index + 1}`,
  );
  const recordsById = buildRecords([...expectedNames].reverse());

  const records = createNameSorter()(recordsById);

  expect(records.map(record => record.name)).toEqual(expectedNames);
});
