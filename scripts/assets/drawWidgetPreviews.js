import {colors} from '../../src/styles/theme';

// Android's widget picker shows these in every language, so bars replace the text.
const drawBar = (x, y, width, height, fill) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${height / 2}" fill="${fill}"/>`;

const drawCard = (width, height, content) =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">
    <clipPath id="card"><rect width="${width}" height="${height}" rx="24"/></clipPath>
    <g clip-path="url(#card)"><rect width="${width}" height="${height}" fill="${colors.background}"/>${content}</g>
  </svg>`;

const OUTLINE = `fill="none" stroke="${colors.highlight}" stroke-width="2" stroke-linecap="round" stroke-linejoin="round"`;

export const WIDGET_PREVIEWS = {
  space: drawCard(
    160,
    160,
    `<path d="M28 18q1.5 8.5 10 10q-8.5 1.5-10 10q-1.5-8.5-10-10q8.5-1.5 10-10z" ${OUTLINE}/>
    ${drawBar(16, 82, 104, 9, colors.text)}
    ${drawBar(16, 101, 84, 22, colors.highlight)}
    ${drawBar(16, 133, 64, 9, colors.textSecondary)}`,
  ),
  search: drawCard(
    280,
    52,
    `<g ${OUTLINE}><circle cx="26.5" cy="24.5" r="7"/><path d="M32 30l5 5"/></g>
    ${drawBar(52, 21, 120, 10, colors.textSecondary)}`,
  ),
  memories: drawCard(
    160,
    160,
    `<rect width="160" height="160" fill="${colors.trash}"/>
    <circle cx="112" cy="46" r="18" fill="${colors.text}"/>
    <path d="M0 100l48-48 48 50 22-20 42 36v42H0z" fill="${colors.accent}"/>
    <rect y="110" width="160" height="50" fill="${colors.overlay}"/>
    ${drawBar(16, 121, 88, 10, colors.text)}
    ${drawBar(16, 138, 56, 8, colors.textSecondary)}`,
  ),
};
