import { getBrandGuide } from './brandGuides';

test.each([
  ['xiaomi', 'Xiaomi'],
  ['Redmi', 'Xiaomi'],
  ['POCO', 'Xiaomi'],
  ['OPPO', 'Oppo'],
  ['realme', 'Oppo'],
  ['vivo', 'Vivo'],
  ['samsung', 'Samsung'],
  ['HUAWEI', 'Huawei'],
  ['TECNO MOBILE LIMITED', 'Tecno'],
  ['Infinix', 'Tecno'],
])('the brand %s gets the guide for %s', (brand, expected) => {
  expect(getBrandGuide(brand).brands).toContain(expected);
});

test.each(['Nokia', ''])("the brand %j gets Android's own setting", (brand) => {
  expect(getBrandGuide(brand)).toMatchObject({ brands: [], steps: [{ target: 'appDetails' }] });
});
