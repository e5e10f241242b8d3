import { fuelCostSchema } from './fuelCost';

const { kmPerLitre, pricePerLitreLkr } = fuelCostSchema.shape;

test.each([
  ['25', 25],
  [' 25.5 ', 25.5],
  ['25,5', 25.5],
  ['25.', 25],
  ['௨௫', 25],
  ['25 km/l', 25],
])('the fuel economy "%s" is %d km per litre', (text, expected) => {
  expect(kmPerLitre.parse(text)).toBe(expected);
});

test.each(['', 'km', '0', '4.9', '101', '-25', '.5', '20-25', '2.5.5'])(
  'the fuel economy "%s" is rejected',
  (text) => {
    expect(kmPerLitre.safeParse(text).success).toBe(false);
  },
);

test.each([
  ['311', 311],
  ['311.50', 311.5],
  ['Rs.311/-', 311],
  ['ரூ. 311', 311],
  ['1,250', 1250],
])('the petrol price "%s" is %d rupees', (text, expected) => {
  expect(pricePerLitreLkr.parse(text)).toBe(expected);
});

test.each(['', '99', '2,001', '-311'])('the petrol price "%s" is rejected', (text) => {
  expect(pricePerLitreLkr.safeParse(text).success).toBe(false);
});
