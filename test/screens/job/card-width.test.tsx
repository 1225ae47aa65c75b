import { computeCardWidth } from '../../../src/screens/result/card-width';

it.each([
  ['narrows two cards that would fill the row', 178, 163],
  ['keeps a width at which the edge cuts the second card', 200, 200],
  ['narrows a card that is wider than the row', 500, 338],
])('%s', (_description, maxCardWidth, expectedWidth) => {
  expect(computeCardWidth(maxCardWidth, 390)).toBe(expectedWidth);
});
