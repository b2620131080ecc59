import {colors} from '../../src/styles/theme';

// The logo is drawn around the centre of Android's 108-unit adaptive icon grid, inside its 66-unit safe circle.
const CARD = 'x="-15" y="-19.5" width="30" height="39" rx="6"';
// From back to front.
const CARD_TRANSFORMS = [
  'translate(42.5 55.5) rotate(-17) scale(0.74)',
  'translate(51 53.5) rotate(-5) scale(0.86)',
  'translate(62 54) rotate(9)',
];
const LANDSCAPE =
  'M-18.5 16.5l13-13.5a2 2 0 0 1 2.9 0l6.1 6.5 3.2-3.2a2 2 0 0 1 2.8 0l9 9.2v7h-37z';
const SPARKLE =
  'M3.5-14.5q1.1 6.4 7.5 7.5q-6.4 1.1-7.5 7.5q-1.1-6.4-7.5-7.5q6.4-1.1 7.5-7.5z';

const drawCard = (transform, fill, gapColor) =>
  `<rect ${CARD} transform="${transform}" fill="${fill}" stroke="${gapColor}" stroke-width="3" paint-order="stroke"/>`;

/** A fanned stack of photo cards with a sparkle. */
const drawStack = ({cardFills, gapColor, detailColor}) => `
  <clipPath id="front"><rect ${CARD}/></clipPath>
  ${CARD_TRANSFORMS.map((transform, index) => drawCard(transform, cardFills[index], gapColor)).join('')}
  <g transform="${CARD_TRANSFORMS.at(-1)}" fill="${detailColor}">
    <path d="${LANDSCAPE}" clip-path="url(#front)" opacity="0.5"/>
    <path d="${SPARKLE}"/>
  </g>`;

const wrapSvg = (visibleUnits, content) => {
  const origin = (108 - visibleUnits) / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${origin} ${origin} ${visibleUnits} ${visibleUnits}">${content}</svg>`;
};

/** `visibleUnits` is the side of the centred square of the grid that the image shows. */
export const drawLogo = visibleUnits =>
  wrapSvg(
    visibleUnits,
    `<linearGradient id="accent" x1="0" y1="1" x2="1" y2="0">
      <stop stop-color="${colors.accent}"/><stop offset="1" stop-color="${colors.highlight}"/>
    </linearGradient>
    ${drawStack({
      cardFills: ['#7D7B73', colors.text, 'url(#accent)'],
      gapColor: colors.background,
      detailColor: colors.onAccent,
    })}`,
  );

/** White on transparent, for themed icons and the status bar. */
export const drawSilhouette = visibleUnits =>
  wrapSvg(
    visibleUnits,
    `<mask id="silhouette" maskUnits="userSpaceOnUse" x="0" y="0" width="108" height="108">
      ${drawStack({cardFills: ['#FFF', '#FFF', '#FFF'], gapColor: '#000', detailColor: '#000'})}
    </mask>
    <rect width="108" height="108" fill="#FFF" mask="url(#silhouette)"/>`,
  );
