import {URGENT_PRIORITY} from '../../database/indexStateRepository';
import {createItemIndexer} from './createItemIndexer';

const BATCH_SIZE = 32;
// One blocked product compares this many new embeddings with the whole library.
const GROUPING_BLOCK_SIZE = 256;

/** Prioritised items pass through every stage first; then each stage runs to its end in order. */
async function findNextBatch(repository, stages) {
  for (const minPriority of [URGENT_PRIORITY, 0]) {
    for (const stage of stages) {
      const entries = await repository.listPendingItems(
        stage.name,
        minPriority,
        BATCH_SIZE,
      );
      if (entries.length > 0) {
        return {stage, entries};
      }
    }
  }
  return null;
}

async function groupEmbeddings({repository, grouping}, minCount) {
  for (;;) {
    const mediaIds =
      await repository.listUngroupedMediaIds(GROUPING_BLOCK_SIZE);
    if (mediaIds.length < minCount) {
      return;
    }
    await grouping.groupEmbeddedItems(mediaIds);
    await repository.markGrouped(mediaIds);
  }
}

/** Indexes pending items until none is left or `shouldContinue()` is false. */
export async function indexPendingItems({
  repository,
  grouping,
  stages,
  shouldContinue,
  onItemFinished,
}) {
  const indexPendingItem = createItemIndexer(repository);
  const canGroup = stages.some(stage => stage.name === 'content');
  while (shouldContinue()) {
    const batch = await findNextBatch(repository, stages);
    if (canGroup) {
      await groupEmbeddings(
        {repository, grouping},
        batch?.stage.name === 'content' ? GROUPING_BLOCK_SIZE : 1,
      );
    }
    if (!batch) {
      return;
    }
    for (const entry of batch.entries) {
      if (!shouldContinue()) {
        return;
      }
      await indexPendingItem(batch.stage, entry);
      onItemFinished(batch.stage);
    }
  }
}
