import { parseName } from './name';

test.each(["M. R. D'Silva", 'முஹம்மது ரிப்கான்', 'ශ්\u200Dරියානි', 'a'.repeat(80)])(
  '%j is kept as typed',
  (name) => {
    expect(parseName(name)).toBe(name);
  },
);

test.each(['  Mohamed \t Rifkan\n', 'Mohamed\u00A0Rifkan', '\u202AMohamed Rifkan\u202C'])(
  '%j gives the same name as clean input',
  (text) => {
    expect(parseName(text)).toBe('Mohamed Rifkan');
  },
);

test('a Tamil vowel sign typed in two parts is composed', () => {
  expect(parseName('க\u0BC6\u0BBEடி')).toBe('க\u0BCAடி');
});

test.each(['', ' M ', '12345', 'Ri\u0000fkan', 'a'.repeat(81)])('%j is refused', (text) => {
  expect(parseName(text)).toBeNull();
});
