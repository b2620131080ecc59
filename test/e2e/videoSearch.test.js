import {getSampleVideoPath} from '../../dev/sampleGallery/sampleSources';
import {createTestServices} from '../support/createTestServices';

test('finds a video by its frame', async () => {
  const {services} = await createTestServices({
    packs: ['search'],
    assets: [{assetId: 'video', path: await getSampleVideoPath()}],
  });
  const [item] = await services.library.refreshItems(['video']);

  await services.content.indexItem(item);

  const hits = await services.content.searchConcepts(['person']);
  expect(hits).toMatchObject([{mediaId: item.mediaId}]);
});
