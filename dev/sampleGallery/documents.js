import {format} from 'date-fns/format';
import {sumBy} from 'es-toolkit';
import {drawRectangle, drawText, renderSvg} from './renderSvg';

const SCREEN_SIZE = {width: 1080, height: 2280};

export const RECEIPTS = [
  {
    shop: 'HARBOR MARKET',
    tableColor: '#6b4a32',
    angle: -2,
    items: {
      'Sourdough loaf': 5.4,
      'Olive oil 750 ml': 12.9,
      'Coffee beans': 14.5,
      Tomatoes: 3.8,
      Parmesan: 5.5,
    },
  },
  {
    shop: 'CAFE LUMEN',
    tableColor: '#3d4a52',
    angle: 3,
    items: {'Flat white': 4.2, Cappuccino: 4.2, 'Lemon cake': 5.6},
  },
  {
    shop: 'NORTH HARDWARE',
    tableColor: '#8a7a62',
    angle: 1,
    items: {
      'Wall paint 5 l': 38,
      'Roller set': 11.5,
      'Masking tape': 3.25,
      'Wood screws': 6.4,
    },
  },
];

export const SCREENS = [
  {
    title: 'Boarding pass',
    color: '#1f5fd6',
    rows: {
      Flight: 'RS 482',
      From: 'Lisbon',
      To: 'Reykjavik',
      Gate: 'B14',
      Seat: '23A',
      Boarding: '09:35',
    },
  },
  {
    title: 'Order confirmed',
    color: '#0f8a5f',
    rows: {
      Item: 'Trail backpack',
      Colour: 'Forest green',
      Delivery: 'Thursday',
      Paid: '$89.00',
    },
  },
  {
    title: 'Weather',
    color: '#2b9bd8',
    rows: {
      Monday: 'Sunny, 21°',
      Tuesday: 'Cloudy, 18°',
      Wednesday: 'Rain, 14°',
      Thursday: 'Rain, 13°',
      Friday: 'Windy, 16°',
      Saturday: 'Sunny, 22°',
    },
  },
  {
    title: 'Pancake recipe',
    color: '#d9692b',
    rows: {
      Flour: '250 g',
      Milk: '400 ml',
      Eggs: '3',
      Butter: '40 g',
      Sugar: '2 spoons',
    },
  },
  {
    title: 'Concert ticket',
    color: '#7a3fd1',
    rows: {Venue: 'Riverside Hall', Doors: '19:30', Row: 'F', Seat: '12'},
  },
  {
    title: 'Train times',
    color: '#c8323c',
    rows: {
      '08:12': 'Platform 4',
      '08:47': 'Platform 2',
      '09:12': 'Platform 4',
      '09:40': 'Cancelled',
      '10:12': 'Platform 1',
    },
  },
  {
    title: 'Morning run',
    color: '#14323f',
    rows: {Distance: '7.4 km', Time: '41:08', Pace: '5:33 per km'},
  },
];

function drawRow(label, value, {left, right, y, ...style}) {
  return (
    drawText(label, left, y, style) +
    drawText(value, right, y, {...style, anchor: 'end'})
  );
}

/** A paper receipt photographed on a table. */
export function renderReceipt({shop, tableColor, angle, items}, takenAt) {
  const entries = Object.entries(items);
  const columns = {left: 290, right: 910};
  const totalY = 580 + entries.length * 80;
  return renderSvg({width: 1200, height: 1600, background: tableColor}, [
    `<g transform="rotate(${angle} 600 800)">`,
    drawRectangle(252, 174, 720, totalY + 90, '#00000044'),
    drawRectangle(240, 160, 720, totalY + 90, '#f6f3ec'),
    drawText(shop, 600, 290, {size: 56, anchor: 'middle', isBold: true}),
    drawText(`Receipt ${format(takenAt, 'dd MMM yyyy HH:mm')}`, 600, 370, {
      size: 32,
      anchor: 'middle',
    }),
    ...entries.map(([name, price], index) =>
      drawRow(name, price.toFixed(2), {
        ...columns,
        y: 510 + index * 80,
        size: 38,
      }),
    ),
    drawRectangle(290, totalY - 80, 620, 3, '#555555'),
    drawRow('TOTAL', sumBy(entries, ([, price]) => price).toFixed(2), {
      ...columns,
      y: totalY,
      size: 52,
      isBold: true,
    }),
    drawText('Thank you for your visit', 600, totalY + 150, {
      size: 32,
      anchor: 'middle',
    }),
    '</g>',
  ]);
}

/** A screenshot of another app. */
export function renderScreen({title, color, rows}, takenAt) {
  return renderSvg({...SCREEN_SIZE, background: '#f2f3f7'}, [
    drawRectangle(0, 0, 1080, 720, color),
    drawText(format(takenAt, 'HH:mm'), 70, 90, {size: 40, color: 'white'}),
    drawRectangle(940, 60, 70, 34, 'white', 10),
    drawText(title, 70, 640, {size: 92, color: 'white', isBold: true}),
    ...Object.entries(rows).flatMap(([label, value], index) => [
      drawRectangle(50, 780 + index * 200, 980, 170, 'white', 36),
      drawRow(label, value, {
        left: 100,
        right: 980,
        y: 884 + index * 200,
        size: 52,
      }),
    ]),
    drawRectangle(380, 2230, 320, 12, '#1c1c1e', 6),
  ]);
}
