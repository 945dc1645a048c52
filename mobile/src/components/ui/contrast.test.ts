import { readFileSync } from 'node:fs';

const css = readFileSync(`${__dirname}/../../global.css`, 'utf8');

function tokensOf(theme) {
  const block = css.split(`@variant ${theme}`)[1].split('}')[0];
  return Object.fromEntries(
    [...block.matchAll(/--(?:color-)?([\w-]+): #(\w+)/g)].map(([, name, hex]) => [name, hex]),
  );
}

/** Red, green and blue from 0 to 1, after laying the colour over `under`. */
function channels(hex, under = [0, 0, 0]) {
  const [red, green, blue, alpha = 1] = hex.match(/../g).map((pair) => parseInt(pair, 16) / 255);
  return [red, green, blue].map((value, index) => value * alpha + under[index] * (1 - alpha));
}

function contrast(...colours) {
  const [darker, lighter] = colours
    .map((rgb) => rgb.map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4)))
    .map(([red, green, blue]) => 0.2126 * red + 0.7152 * green + 0.0722 * blue)
    .sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

test.each(['light', 'dark'])('every text colour has AA contrast in the %s theme', (theme) => {
  const tokens = tokensOf(theme);
  const tones = ['accent', 'success', 'warning', 'danger'];
  const pairs = [
    ...['foreground', 'muted', ...tones].flatMap((ink) =>
      ['background', 'surface'].flatMap((page) => [
        [ink, page, page],
        [ink, 'well', page],
      ]),
    ),
    ...tones.flatMap((tone) => [tone, 'foreground', 'muted'].map((ink) => [ink, `${tone}-wash`, 'surface'])),
    ...['accent', 'danger', 'default'].map((ground) => [`${ground}-foreground`, ground, 'surface']),
    ['foreground', 'segment', 'surface'],
  ];
  const tooFaint = pairs.filter(
    ([ink, ground, page]) =>
      contrast(channels(tokens[ink]), channels(tokens[ground], channels(tokens[page]))) < 4.5,
  );
  expect(tooFaint).toEqual([]);
});
