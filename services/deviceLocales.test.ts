import { toLocale } from '@/test-support/locales';
import { chooseLocale } from './deviceLocales';

function toDeviceLocale(tag) {
  const [languageCode, regionCode = null] = tag.split('-');
  return { languageCode, regionCode };
}

test.each([
  ['an Indic language has native digits', ['ta-IN'], toLocale('ta-IN', 'native')],
  ['Chinese has Latin digits', ['zh-CN'], toLocale('zh-CN')],
  ['an unsupported language keeps its region', ['ja-JP'], toLocale('en-JP')],
  ['the first supported language is taken', ['ja-JP', 'fr-FR', 'de-DE'], toLocale('fr-JP')],
  ['a region that is no country is skipped', ['es-419', 'en-MX'], toLocale('es-MX')],
  ['a missing region is the US', ['de'], toLocale('de-US')],
  ["Android's former code for Indonesian is understood", ['in-ID'], toLocale('id-ID')],
  ['no locale gives English in the US', [], toLocale('en-US')],
])('%s', (_, tags, expected) => {
  expect(chooseLocale(tags.map(toDeviceLocale))).toEqual(expected);
});
