import {
  createDocument,
  drawBarcode,
  drawRectangle,
  drawText,
  pickName,
} from './drawing';
import {CARD_SIZE, pickCardStyle} from './cardData';

export function drawLoyaltyCard(random) {
  const {background, style} = pickCardStyle(random);
  const title = random.pickItem([
    'Rewards Club',
    'Loyalty card',
    'Library card',
    'Kundenkarte',
    'Carte de fidélité',
    '会员卡',
    'Frequent Flyer',
    'Gym membership',
    'Gift card',
    'Transit pass',
  ]);
  const number = random.fillPattern(
    random.pickItem([
      '#### #### #### ####',
      '9### #### #### ####',
      '### ### ###',
      '#############',
      '#### #### ####',
      '###### #### #### ##',
    ]),
  );
  return createDocument({...CARD_SIZE, fill: background}, [
    drawText(
      random.pickItem(['Sample Market', 'EXAMPLE STORES', 'Demo Coffee']),
      50,
      90,
      {...style, size: 52, isBold: true},
    ),
    drawText(title, 50, 160, {...style, size: 40}),
    random.flipCoin(0.6) && [
      drawRectangle(120, 220, 620, 140, {fill: '#fff'}),
      drawBarcode(random, 140, 235, 580, 110),
    ],
    drawText(number, 120, 410, {...style, size: random.getInteger(30, 50)}),
    drawText(
      random.pickItem([
        'Collect points on every visit',
        'Member',
        pickName(random),
        '',
      ]),
      50,
      490,
      style,
    ),
  ]);
}
