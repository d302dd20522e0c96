import { LANGUAGE_CODES } from '@/constants/languages';
import { evaluateExpression } from '@/lib/expression';
import { toLocale } from '@/test-support/locales';

function evaluate(tag, input) {
  const { value, error } = evaluateExpression(input, toLocale(tag));
  return error ?? value.toFixed();
}

/** `[tag, input]` pairs from lists of inputs by locale. */
const listCases = (inputsByTag) =>
  Object.entries(inputsByTag).flatMap(([tag, inputs]) => inputs.map((input) => [tag, input]));

const QUARTER_OF_1200 = {
  'en-US': ['25 percent of 1,200', 'What is 25 per cent of $1,200?', '25% OF 1.2K'],
  'es-ES': ['25% de 1200', 'el 25 por ciento de 1.200', '¿25% de 1200?'],
  'zh-CN': ['1200的25%', '1200的百分之25', '１２００的２５％是多少？'],
  'fr-FR': ['25 % de 1 200', '25 pour cent de 1200', '25 % sur 1200'],
  'de-DE': ['25 % von 1.200', '25 Prozent von 1200 Euro'],
  'pt-BR': ['25% de 1.200', '25 por cento de R$ 1.200,00'],
  'it-IT': ['il 25% di 1.200', '25 per cento di 1200', "l'80% di 375"],
  'id-ID': ['25% dari 1.200', '25 persen dari Rp1.200'],
  'tr-TR': [
    "1200'ün %25'i",
    '1200’ün yüzde 25’i',
    "1200'ÜN YÜZDE 25'İ",
    "1500'ün %20'si",
    "600'ün %50'si",
    "6 binin %5'i",
  ],
  'pl-PL': ['25% z 1200', '25 procent z 1 200 zł', '25 proc. od 1200'],
  'hi-IN': ['1200 का 25%', '१२०० का २५ प्रतिशत', '1200 रुपये का 25 फ़ीसदी', '1200 का 25 फ\u093cीसदी'],
  'gu-IN': ['1200 ના 25%', '૧૨૦૦ના ૨૫ ટકા', '1200 નું 25%'],
  'mr-IN': ['1200 चे 25%', '१२००च्या २५ टक्के', '६ हजारांचे ५%'],
  'ta-IN': [
    '1200 இல் 25%',
    '1200-இல் 25 சதவீதம்',
    '1200ல் 25%',
    '1200 ரூபாயில் 25%',
    '1200-ன் 25%',
    '6 ஆயிரத்தில் 5%',
  ],
  'te-IN': ['1200లో 25%', '౧౨౦౦ లో ౨౫ శాతం', '1200-లో 25%', '1200 రూపాయలలో 25%', '6 వేలలో 5%'],
  'bn-BD': ['১২০০ এর ২৫%', '১২০০-এর ২৫ শতাংশ', '১২০০ টাকার শতকরা ২৫ ভাগ', '৬ হাজারের ৫%'],
  'pa-IN': ['1200 ਦਾ 25%', '੧੨੦੦ ਦੇ ੨੫ ਪ੍ਰਤੀਸ਼ਤ'],
  'kn-IN': ['1200 ರ 25%', '1200ರಲ್ಲಿ ಶೇ. 25', '೧೨೦೦ರ ಶೇಕಡಾ ೨೫ರಷ್ಟು', '6 ಸಾವಿರದ 5%'],
  'ml-IN': ['1200 ന്റെ 25%', '1200-ന്റെ 25 ശതമാനം', '1200 രൂപയുടെ 25%', '6 ആയിരത്തിന്റെ 5%'],
};

const TWO_AND_A_HALF_MILLION = {
  'en-IN': ['2.5 million', '2500k', '25 lakhs', '25L', '0.25 cr', '2 million 5 lakh'],
  'es-ES': ['2,5 millones', '2 millones 500 mil'],
  'zh-CN': ['250万', '0.025亿', '2.5百万'],
  'fr-FR': ['2,5 millions', '2,5 M€', '0,0025 milliard'],
  'de-DE': ['2,5 Mio.', '2500 Tsd. €', '0,0000025 Billionen'],
  'pt-BR': ['2,5 milhões', 'R$ 2,5 mi'],
  'it-IT': ['2,5 milioni', '2500mila'],
  'id-ID': ['2,5 juta', 'Rp2,5jt', '0,0025 M'],
  'tr-TR': ['2,5 milyon', '2500 B', '2 MİLYON 500 BİN'],
  'pl-PL': ['2,5 mln', '2500 tys. zł', '2,5 miliona'],
  'hi-IN': ['२५ लाख', '0.25 करोड़', '2500 हज़ार'],
  'gu-IN': ['૨૫ લાખ', '0.25 કરોડ'],
  'mr-IN': ['२५ लाख', '0.25 कोटी'],
  'ta-IN': ['25 லட்சம்', '0.25 கோடி', '1 கோடியில் 25%', '100 லட்சத்தின் 25%'],
  'te-IN': ['25 లక్షలు', '0.25 కోట్లు', '100 లక్షలలో 25%'],
  'bn-BD': ['২৫ লাখ', '১ কোটির ২৫%'],
  'pa-IN': ['25 ਲੱਖ', '0.25 ਕਰੋੜ'],
  'kn-IN': ['25 ಲಕ್ಷ', '1 ಕೋಟಿಯ 25%'],
  'ml-IN': ['25 ലക്ഷം', '1 കോടിയുടെ 25%', '100 ലക്ഷത്തിന്റെ 25%'],
};

test.each(listCases(QUARTER_OF_1200))('%s percent phrase %s is 300', (tag, input) => {
  expect(evaluate(tag, input)).toBe('300');
});

test.each(listCases(TWO_AND_A_HALF_MILLION))('%s magnitude %s is 2500000', (tag, input) => {
  expect(evaluate(tag, input)).toBe('2500000');
});

test.each(LANGUAGE_CODES)('English phrases are understood in %s', (language) => {
  const inputs = ['25% of 1200', '20% off 80', '30 as % of 120', '30 is what % of 120', '3 lakh'];
  expect(inputs.map((input) => evaluate(`${language}-IN`, input))).toEqual([
    '300',
    '64',
    '25',
    '25',
    '300000',
  ]);
});

test.each([
  '30 as a % of 120',
  '30 as a percent of 120',
  '30 as a percentage of 120',
  '30 is what percent of 120?',
])('%s is 25', (input) => {
  expect(evaluate('en-US', input)).toBe('25');
});

test.each([
  ['en-US', '5 km'],
  ['en-US', '12 lunch + 3'],
  ['en-US', '3L'],
  ['en-US', '50¢'],
  ['en-US', '5 of 10'],
  ['en-US', '5 thousand 2 million'],
  ['en-US', '1200 का 25%'],
  ['zh-CN', '3万5'],
  ['zh-CN', '八折'],
])('%s %s is refused, not guessed', (tag, input) => {
  expect(evaluate(tag, input)).toBe('syntax');
});
