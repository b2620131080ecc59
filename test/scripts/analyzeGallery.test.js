import {analyzeGallery} from '../../scripts/analyze/analyzeGallery';
import {createTestDirectory} from '../support/createTestDevice';
import {createPhoto, createTextImage, PHOTOS} from '../support/images';

async function createReport(files, options) {
  const {report, close} = await analyzeGallery({
    galleryDirectory: createTestDirectory(files),
    stages: ['scan'],
    threadCount: 1,
    ...options,
  });
  await close();
  return report;
}

test('reports a duplicate group by relative paths, with the keeper among the members', async () => {
  const {groups} = await createReport({
    'camera/a.jpg': await createPhoto(PHOTOS.temple),
    'shared/b.jpg': await createPhoto(PHOTOS.temple, {width: 400}),
  });

  expect(groups).toEqual([
    {
      kind: 'duplicate',
      keeperFile: 'camera/a.jpg',
      memberFiles: ['camera/a.jpg', 'shared/b.jpg'],
    },
  ]);
});

test('counts a damaged file and lists it as failed', async () => {
  const report = await createReport({
    'a.jpg': await createPhoto(PHOTOS.deer),
    'b.jpg': 'not an image',
  });

  expect(report).toMatchObject({itemCount: 2, failedFiles: ['b.jpg']});
});

test('keeps the order of the queries', async () => {
  const queries = ['umbrella', '42.10'].map(query => ({query, mode: 'text'}));

  const {searches} = await createReport(
    {'receipt.png': await createTextImage(['TOTAL 42.10'])},
    {stages: ['scan', 'text'], queries},
  );

  expect(searches).toEqual([
    {query: 'umbrella', files: []},
    {query: '42.10', files: ['receipt.png']},
  ]);
});
