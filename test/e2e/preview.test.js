import {openPreview} from '../support/openPreview';

async function requestDuplicateRemoval({app, t}) {
  await app.getByText(t('clean.categories.duplicates'), {exact: true}).click();
  await app.getByRole('button', {name: /^Trash \d+ look-alikes/}).click();
  await app.getByRole('button', {name: t('clean.trash.confirm')}).click();
}

test('moves the duplicates to the Trash after the system dialog is allowed', async () => {
  const preview = await openPreview();
  await requestDuplicateRemoval(preview);

  await preview.page.getByRole('button', {name: 'Allow'}).click();

  await preview.app
    .getByText(/moved to/i)
    .first()
    .waitFor();
  expect(preview.controls.listTrashedAssetIds()).toHaveLength(11);
});

test('finds a receipt by its total', async () => {
  const {app, t, navigate} = await openPreview();
  await navigate('Search');
  await app.getByText(t('search.modes.text')).click();

  await app.getByRole('searchbox').fill('42.10');

  expect(await app.getByText(/TOTAL/).innerText()).toContain('42.10');
});

test('shows the blocked state when the panel denies photo access', async () => {
  const {page, app, t} = await openPreview({hasPanel: true});

  await page
    .getByRole('group', {name: 'Photos'})
    .getByRole('button', {name: 'None'})
    .click();

  await expect(
    app.getByText(t('access.denied.title')).waitFor(),
  ).resolves.toBeUndefined();
});

test('keeps the Pro entitlement when the app restarts offline', async () => {
  const {controls, callService, restartApp} = await openPreview({
    state: 'empty',
    isPro: true,
  });
  await callService('entitlement.refreshEntitlement');
  controls.update({isOnline: false});

  await restartApp();

  expect(await callService('entitlement.isPro')).toBe(true);
});
