import { getRangePosition, listFarePresets, parseFare, stepFare } from './fare';

describe('parseFare', () => {
  it.each([
    ['100', 100],
    ['10,000', 10_000],
    ['1,250', 1250],
    ['1 250', 1250],
    [' 350 ', 350],
    ['350/-', 350],
    ['௩௫௦', 350],
    ['٣٥٠', 350],
    ['350/=', 350],
    ['350.00', 350],
    ['Rs. 350', 350],
    ['rs350/-', 350],
    ['LKR 1,250.00', 1250],
    ['ரூ. 350', 350],
    ['රු. 350', 350],
  ])('reads "%s" as %d', (text, expected) => {
    expect(parseFare(text)).toBe(expected);
  });

  it.each(['50', '99', '10001', '-350'])('rejects "%s", which is outside the limits', (text) => {
    expect(parseFare(text)).toBeNull();
  });

  it.each(['350.5', '3,50', '1.250', '1e3', '3rs50', 'Rs.', ''])(
    'rejects "%s", which is not a whole amount',
    (text) => {
      expect(parseFare(text)).toBeNull();
    },
  );
});

describe('stepFare', () => {
  it('moves by Rs. 10', () => {
    expect([stepFare(355, -1), stepFare(355, 1)]).toEqual([345, 365]);
  });

  it('stops at the limits', () => {
    expect([stepFare(100, -1), stepFare(10_000, 1)]).toEqual([null, null]);
  });
});

describe('listFarePresets', () => {
  it('spans the range and includes the default fare', () => {
    const actual = listFarePresets({ minLkr: 278, maxLkr: 452, defaultLkr: 350 });

    expect(actual).toEqual([280, 350, 400, 450]);
  });

  it('has four distinct fares when the default is the minimum fare', () => {
    const actual = listFarePresets({ minLkr: 100, maxLkr: 130, defaultLkr: 100 });

    expect(actual).toEqual([100, 110, 120, 130]);
  });

  it.each([9950, 10_000])('spans a clamped range evenly when the default is %d', (defaultLkr) => {
    const actual = listFarePresets({ minLkr: 8200, maxLkr: 10_000, defaultLkr });

    expect(actual).toEqual([8200, 8800, 9400, 10_000]);
  });

  it('has one fare when the range is clamped to the maximum fare', () => {
    const actual = listFarePresets({ minLkr: 10_000, maxLkr: 10_000, defaultLkr: 10_000 });

    expect(actual).toEqual([10_000]);
  });
});

test.each([
  [277, 'below'],
  [278, 'within'],
  [452, 'within'],
  [453, 'above'],
])('a fare of %d is %s the range 278 to 452', (fareLkr, expected) => {
  expect(getRangePosition(fareLkr, { minLkr: 278, maxLkr: 452, defaultLkr: 350 })).toBe(expected);
});
