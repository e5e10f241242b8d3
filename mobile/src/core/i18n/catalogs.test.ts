import { catalogs } from './catalogs';

const PLACEHOLDER_PATTERN = /{{[^}]+}}/g;

/** Markup, product names, and capitals such as GPS or a plate, which stay in Latin script. */
const UNTRANSLATED_PATTERN =
  /<[^>]+>|AkuHire|OpenStreetMap|Android|Google|Valhalla|ODbL|\b[A-Z]+\b/g;
/** Android's own labels, quoted beside their translation for a phone that is set to English. */
const ANDROID_LABEL_PATTERN = /\((Allow|Autostart|No restrictions)\)/g;

function flattenCatalog(section: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(section).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenCatalog(value, `${prefix}${name}.`),
  );
}

function getKeys(entries: [string, string][]) {
  return entries.map(([key]) => key).sort();
}

function getPlaceholders(entries: [string, string][]) {
  return Object.fromEntries(
    entries.map(([key, text]) => [key, new Set(text.match(PLACEHOLDER_PATTERN))]),
  );
}

function hasEnglishText(text: string) {
  const translatedText = text
    .replace(PLACEHOLDER_PATTERN, '')
    .replace(UNTRANSLATED_PATTERN, '')
    .replace(ANDROID_LABEL_PATTERN, '');
  return /[a-z]/.test(translatedText);
}

const englishEntries = flattenCatalog(catalogs.en.translation);

describe.each([
  ['ta', /\p{Script=Sinhala}/u],
  ['si', /\p{Script=Tamil}/u],
] as const)('the %s catalog', (language, otherScriptPattern) => {
  const entries = flattenCatalog(catalogs[language].translation);

  it('has the keys of the English catalog', () => {
    expect(getKeys(entries)).toEqual(getKeys(englishEntries));
  });

  it('has the placeholders of the English catalog', () => {
    expect(getPlaceholders(entries)).toEqual(getPlaceholders(englishEntries));
  });

  it('has no empty text', () => {
    expect(entries.filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  it('has no text left in English', () => {
    expect(entries.filter(([, text]) => hasEnglishText(text))).toEqual([]);
  });

  it('has no text in the script of the other language', () => {
    expect(entries.filter(([, text]) => otherScriptPattern.test(text))).toEqual([]);
  });
});
