import {range} from 'es-toolkit';
import {
  MONO_FONTS,
  TEXT_FONTS,
  createDocument,
  drawBarcode,
  drawRectangle,
  drawText,
  pickColor,
} from '../sensitive/templates/drawing';

const MARKER_COLORS = ['#123', '#1a3fa0', '#b02020', '#14753a'];

const pickWords = (random, count) =>
  range(count)
    .map(() => random.fillPattern('a'.repeat(random.getInteger(2, 8))))
    .join(' ');
const pickPaper = random => pickColor(random, 92, 100, 30);

function drawTillReceipt(random) {
  const font = random.pickItem([...MONO_FONTS, 'Roboto Condensed']);
  const style = {size: random.getInteger(16, 24), font, fill: '#333'};
  const rowCount = random.getInteger(18, 42);
  const rows = range(rowCount).map(index => {
    const y = 70 + index * style.size * 1.4;
    const text = pickWords(random, random.getInteger(1, 3)).toUpperCase();
    if (index < 5 || index > rowCount - 4) {
      return drawText(text, 260, y, {...style, anchor: 'middle'});
    }
    return random.flipCoin(0.2)
      ? drawText(random.pickItem(['-', '=', ' ']).repeat(36), 25, y, style)
      : [
          drawText(text, 25, y, style),
          drawText(random.fillPattern('##.##'), 495, y, {
            ...style,
            anchor: 'end',
          }),
        ];
  });
  const height = Math.round(140 + rowCount * style.size * 1.4);
  return createDocument({width: 520, height, fill: pickPaper(random)}, rows);
}

function drawLines(random, {font, size, fill, lineCount, wordCount}) {
  return range(lineCount).map(
    index =>
      random.flipCoin(0.85) &&
      drawText(
        pickWords(random, random.getInteger(wordCount - 3, wordCount)),
        70,
        160 + index * size * 1.5,
        {font, size, fill},
      ),
  );
}

function drawPrintedPage(random) {
  const style = {font: random.pickItem(TEXT_FONTS), fill: '#222'};
  return createDocument({width: 840, height: 1180, fill: pickPaper(random)}, [
    drawText(pickWords(random, 3), 70, 90, {...style, size: 32, isBold: true}),
    drawLines(random, {
      ...style,
      size: random.getInteger(14, 19),
      lineCount: random.getInteger(16, 36),
      wordCount: 14,
    }),
  ]);
}

function drawHandwrittenNote(random) {
  const ruleColor = random.pickItem(['none', '#9bd', '#ccc']);
  return createDocument(
    {width: 800, height: 1000, fill: pickColor(random, 82, 100)},
    [
      range(165, 1000, 66).map(y =>
        drawRectangle(0, y, 800, 2, {fill: ruleColor}),
      ),
      drawLines(random, {
        font: 'Caveat',
        size: 44,
        fill: random.pickItem(MARKER_COLORS),
        lineCount: random.getInteger(5, 13),
        wordCount: 6,
      }),
    ],
  );
}

function drawWhiteboard(random) {
  const scribbles = range(random.getInteger(10, 30)).map(() => {
    const [x, y] = [random.getInteger(50, 950), random.getInteger(70, 720)];
    const fill = random.pickItem(MARKER_COLORS);
    const pickOffset = () => random.getInteger(-130, 130);
    return [
      drawText(pickWords(random, random.getInteger(1, 3)), x, y, {
        font: 'Caveat',
        size: random.getInteger(26, 54),
        fill,
      }),
      random.flipCoin() &&
        `<path d="M${x} ${y + 15} q${range(4).map(pickOffset).join(' ')}" fill="none" stroke="${fill}" stroke-width="3"/>`,
    ];
  });
  return createDocument({width: 1200, height: 800, fill: '#999'}, [
    drawRectangle(12, 12, 1176, 776, {fill: pickColor(random, 80, 98, 12)}),
    scribbles,
  ]);
}

function drawChart(random) {
  const style = {font: 'Inter', size: 20, fill: '#333'};
  const columns = range(120, 920, random.getInteger(60, 150));
  const drawSeries = random.pickItem([
    (color, offset) =>
      columns.map(x => {
        const height = random.getInteger(40, 460);
        return drawRectangle(x + offset * 20, 600 - height, 19, height, {
          fill: color,
        });
      }),
    color =>
      `<polyline points="${columns.map(x => `${x},${random.getInteger(140, 560)}`).join(' ')}" fill="none" stroke="${color}" stroke-width="4"/>`,
  ]);
  return createDocument({width: 1000, height: 700, fill: '#fff'}, [
    drawText(pickWords(random, 4), 300, 60, {...style, size: 28}),
    range(100, 601, 100).map(y => [
      drawRectangle(100, y, 850, 1, {fill: '#bbb'}),
      drawText(String(600 - y), 45, y, style),
    ]),
    columns.map(x => drawText(random.fillPattern('##'), x, 635, style)),
    range(random.getInteger(1, 3)).map(index =>
      drawSeries(pickColor(random, 35, 60, 100), index),
    ),
  ]);
}

function drawSlide(random) {
  const isDark = random.flipCoin(0.35);
  const font = random.pickItem(TEXT_FONTS);
  const style = {font, size: 34, fill: isDark ? '#fff' : '#222'};
  const fill = isDark ? pickColor(random, 8, 30) : pickPaper(random);
  return createDocument({width: 1280, height: 720, fill}, [
    drawRectangle(0, 0, 1280, random.pickItem([0, 20, 150]), {
      fill: pickColor(random, 35, 65),
    }),
    drawText(pickWords(random, 4), 80, 110, {...style, size: 58, isBold: true}),
    range(random.getInteger(3, 6)).map(index =>
      drawText(
        `• ${pickWords(random, random.getInteger(3, 8))}`,
        100,
        230 + 75 * index,
        style,
      ),
    ),
  ]);
}

function drawQrCode(random) {
  const side = random.pickItem([21, 25, 29, 33, 41]);
  const unit = Math.floor(random.getInteger(300, 620) / side);
  const origin = (700 - side * unit) / 2;
  const drawSquare = (x, y, size, fill) =>
    drawRectangle(
      origin + x * unit,
      origin + y * unit,
      size * unit,
      size * unit,
      {fill},
    );
  const drawFinder = (x, y) =>
    ['#fff', '#000', '#fff', '#000'].map((fill, ring) =>
      drawSquare(x + ring - 1, y + ring - 1, 9 - 2 * ring, fill),
    );
  return createDocument({width: 700, height: 800, fill: '#fff'}, [
    range(side * side).map(
      index =>
        random.flipCoin() &&
        drawSquare(index % side, Math.floor(index / side), 1, '#000'),
    ),
    [drawFinder(0, 0), drawFinder(side - 7, 0), drawFinder(0, side - 7)],
    drawText(pickWords(random, random.getInteger(0, 4)), 120, 740, {
      font: 'Inter',
      size: 34,
      fill: '#222',
    }),
  ]);
}

function drawBarcodeLabel(random) {
  const height = random.getInteger(120, 300);
  return createDocument({width: 700, height: 440, fill: pickPaper(random)}, [
    drawBarcode(random, 70, 50, 560, height),
    drawText(random.fillPattern('# ###### ######'), 150, height + 100, {
      font: random.pickItem(MONO_FONTS),
      size: 42,
      fill: '#111',
    }),
  ]);
}

function drawStreetMap(random) {
  const pick = () => random.getInteger(-100, 1000);
  const drawRoad = (stroke, width) =>
    `<path d="M${pick()} ${pick()} Q${pick()} ${pick()} ${pick()} ${pick()}" fill="none" stroke="${stroke}" stroke-width="${width}"/>`;
  const streets = range(-400, 1300, random.getInteger(35, 80)).map(offset => [
    drawRectangle(offset, pick() - 500, 6, 900, {fill: '#fff'}),
    drawRectangle(pick() - 500, offset, 900, 6, {fill: '#fff'}),
  ]);
  const fill = pickColor(random, 84, 92, 20);
  return createDocument({width: 900, height: 900, fill}, [
    range(6).map(() => drawRoad('#c3e3b4', random.getInteger(40, 120))),
    `<g transform="rotate(${random.getInteger(0, 90)} 450 450)">`,
    streets,
    '</g>',
    drawRoad('#a5cdee', random.getInteger(20, 160)),
    range(8).map(() => drawRoad(random.pickItem(['#f7d774', '#f3b27a']), 8)),
    range(35).map(() =>
      drawText(pickWords(random, 2), pick(), pick(), {
        font: 'Inter',
        size: random.getInteger(11, 20),
        fill: '#555',
      }),
    ),
  ]);
}

export const DOCUMENT_TEMPLATES = [
  {draw: drawTillReceipt, tags: ['receipt', 'document']},
  {draw: drawPrintedPage, tags: ['document', 'letter']},
  {draw: drawHandwrittenNote, tags: ['handwriting']},
  {draw: drawWhiteboard, tags: ['whiteboard']},
  {draw: drawChart, tags: ['chart']},
  {draw: drawSlide, tags: ['presentation']},
  {draw: drawQrCode, tags: ['qr code']},
  {draw: drawBarcodeLabel, tags: ['barcode']},
  {draw: drawStreetMap, tags: ['map']},
];
