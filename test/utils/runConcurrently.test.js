import {delay} from 'es-toolkit';
import {runConcurrently} from '../../src/utils/runConcurrently';

test('waits for running tasks and starts no others after a failure', async () => {
  const finishedValues = [];

  const run = runConcurrently([1, 2, 3], 2, async value => {
    if (value === 1) {
      throw new Error('task 1 failed');
    }
    await delay(1);
    finishedValues.push(value);
  });

  await expect(run).rejects.toThrow('task 1 failed');
  expect(finishedValues).toEqual([2]);
});
