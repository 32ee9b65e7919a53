import {projectPins} from '../../../dev/fakes/projectPins';

const SIZE = {width: 300, height: 200};

test('centres a single pin', () => {
  expect(projectPins([{lat: 0, lng: 0}], SIZE)).toMatchObject([
    {x: 150, y: 100},
  ]);
});

test('puts a north-eastern pin above and to the right', () => {
  const [bristol, london] = projectPins(
    [
      {lat: 51.45, lng: -2.59},
      {lat: 51.51, lng: -0.13},
    ],
    SIZE,
  );

  expect(london.x).toBeGreaterThan(bristol.x);
  expect(london.y).toBeLessThan(bristol.y);
});
