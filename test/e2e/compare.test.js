import {openPreview} from '../support/openPreview';

test('keeps the zoom and offset when another member is selected', async () => {
  const {app, page, t, navigate} = await openPreview();
  await navigate('GroupReview', {category: 'bursts'});
  await app
    .getByRole('button', {name: t('clean.groups.compare')})
    .first()
    .click();
  const picture = app.getByRole('img', {name: /^Photo from/});
  await picture.hover({position: {x: 60, y: 60}});
  const fittedBox = await picture.boundingBox();

  await page.mouse.dblclick(fittedBox.x + 60, fittedBox.y + 60, {delay: 30});
  await app.waitForFunction(
    ([element, width]) => element.getBoundingClientRect().width > 2 * width,
    [await picture.elementHandle(), fittedBox.width],
  );
  await (await picture.elementHandle()).waitForElementState('stable');
  const zoomedBox = await picture.boundingBox();
  await app.getByRole('radio', {checked: false}).first().click();

  expect(await picture.boundingBox()).toEqual(zoomedBox);
});
