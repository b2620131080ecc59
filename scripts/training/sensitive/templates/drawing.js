import {escape, range} from 'es-toolkit';

export const TEXT_FONTS = ['Inter', 'Inter', 'Roboto Condensed', 'Tinos'];
export const MONO_FONTS = ['B612 Mono', 'Share Tech Mono', 'Kode Mono'];
export const SURNAMES = [
  'SPECIMEN',
  'SAMPLE',
  'EXAMPLE',
  'MUSTER',
  'EJEMPLO',
  'EXEMPLE',
  'TESTCASE',
];
export const GIVEN_NAMES = [
  'TEST',
  'DEMO',
  'SAMPLE HOLDER',
  'PLACEHOLDER',
  'DUMMY NAME',
];

export function pickName(random) {
  return `${random.pickItem(GIVEN_NAMES)} ${random.pickItem(SURNAMES)}`;
}

export function pickColor(
  random,
  minLightness,
  maxLightness,
  maxSaturation = 70,
) {
  const saturation = random.getInteger(0, maxSaturation);
  return `hsl(${random.getInteger(0, 359)},${saturation}%,${random.getInteger(minLightness, maxLightness)}%)`;
}

export function formatTwoDigits(value) {
  return String(value).padStart(2, '0');
}

export function drawText(
  text,
  x,
  y,
  {size, font, fill, isBold = false, anchor = 'start', spacing = 0},
) {
  return `<text x="${x}" y="${y}" font-size="${size}" font-family="${font}, Noto Sans SC" fill="${fill}"
    font-weight="${isBold ? 700 : 400}" text-anchor="${anchor}" letter-spacing="${spacing}"
    xml:space="preserve">${escape(text)}</text>`;
}

export function drawRectangle(
  x,
  y,
  width,
  height,
  {fill = 'none', stroke = 'none', radius = 0},
) {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}" stroke="${stroke}"/>`;
}

/** Draws the curves of security printing or card artwork. */
export function drawCurves(random, {width, height, count, strokeWidth}) {
  const stroke = pickColor(random, 40, 75);
  const pickY = () => random.getInteger(0, height);
  return range(count).map(
    () => `<path d="M0 ${pickY()} C${width / 3} ${pickY()} ${(2 * width) / 3} ${pickY()} ${width} ${pickY()}"
      fill="none" stroke="${stroke}" stroke-opacity="0.3" stroke-width="${strokeWidth}"/>`,
  );
}

export function drawBarcode(random, x, y, width, height) {
  return range(0, width, 8).map(offset =>
    drawRectangle(x + offset, y, random.getInteger(1, 6), height, {
      fill: '#111',
    }),
  );
}

/** Assembles a document `{svg, isScreen}` from nested arrays of elements; `false` elements are left out. */
export function createDocument(
  {width, height, fill, radius = 0, isScreen = false},
  elements,
) {
  const body = [drawRectangle(0, 0, width, height, {fill, radius}), elements]
    .flat(Infinity)
    .filter(Boolean)
    .join('');
  return {
    svg: `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${body}</svg>`,
    isScreen,
  };
}

function drawCell(cell, x, y, width, style) {
  const {text, isTitle, isFaint, isBoxed, isMono} =
    typeof cell === 'string' ? {text: cell} : cell;
  const {size} = style;
  return [
    isBoxed &&
      drawRectangle(x - 8, y - 1.15 * size, width - 12, 1.65 * size, {
        stroke: '#999',
        radius: 8,
      }),
    drawText(text, x, y, {
      ...style,
      ...(isTitle && {size: 1.25 * size, isBold: true}),
      ...(isFaint && {fill: style.faintFill}),
      ...(isMono && {font: style.monoFont}),
    }),
  ];
}

/**
 * Lays out `rows` as a 'screen', 'paper' or handwritten 'note'. A row is a cell or an array of cells, and
 * a cell is a string or `{text, isTitle, isFaint, isBoxed, isMono}`. `false` rows are left out.
 */
export function drawPage(random, medium, rows) {
  const cellRows = rows.filter(row => row !== false).map(row => [row].flat());
  const isScreen = medium === 'screen';
  const isDark = isScreen && random.flipCoin(0.3);
  const width = 820;
  const longestLength = Math.max(
    ...cellRows.flatMap(cells =>
      cells.map(cell => (cell.text ?? cell).length * cells.length),
    ),
  );
  const size = Math.min(
    random.getInteger(26, 38) * (medium === 'note' ? 1.4 : 1),
    1250 / longestLength,
  );
  const rowHeight = size * random.getNumber(medium === 'note' ? 1.3 : 1.7, 2.3);
  const top = isScreen ? random.getInteger(170, 330) : 90;
  const style = {
    size,
    font: medium === 'note' ? 'Caveat' : random.pickItem(TEXT_FONTS),
    monoFont: medium === 'note' ? 'Caveat' : random.pickItem(MONO_FONTS),
    fill: isDark ? '#eee' : pickColor(random, 5, 25),
    faintFill: isDark ? '#666' : '#aaa',
  };
  const height = Math.round(
    Math.max(top + rowHeight * cellRows.length + 30, isScreen ? 1500 : 360),
  );
  const fill = isDark
    ? pickColor(random, 4, 16, 30)
    : pickColor(random, 90, 100, 50);
  return createDocument({width, height, fill, isScreen}, [
    isScreen &&
      drawText(random.fillPattern('1#:2#'), 40, 50, {...style, size: 26}),
    cellRows.map((cells, rowIndex) => {
      const cellWidth = (width - 90) / cells.length;
      return cells.map((cell, index) =>
        drawCell(
          cell,
          50 + index * cellWidth,
          top + rowIndex * rowHeight,
          cellWidth,
          style,
        ),
      );
    }),
  ]);
}
