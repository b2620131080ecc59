import {fireEvent, screen} from '@testing-library/react-native';
import {createTextImage} from '../support/images';
import {renderApp} from '../support/renderApp';

async function createReceipt(total, day) {
  const data = await createTextImage(['Sample Store', `TOTAL ${total}`], {
    width: 480,
    fontSize: 32,
  });
  return {
    data,
    fileName: `receipt-${day}.png`,
    takenAt: Date.UTC(2024, 0, day),
  };
}

test('finds the receipt containing "TOTAL 42.10" when searching "42.10" in Text mode', async () => {
  await renderApp({
    packs: ['search', 'ocr'],
    assets: [await createReceipt('42.10', 1), await createReceipt('142.10', 2)],
    async prepare({services}) {
      await services.scan.runScan();
      await services.indexing.runIndexing();
    },
  });

  fireEvent.press(await screen.findByRole('tab', {name: 'Search'}));
  fireEvent.press(await screen.findByText('Text in photo'));
  fireEvent.changeText(screen.getByRole('searchbox'), '42.10');

  expect(await screen.findByText('TOTAL 42.10')).toBeOnTheScreen();
  expect(screen.getByText('1 result')).toBeOnTheScreen();
});
