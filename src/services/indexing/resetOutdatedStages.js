/** Clears each stage whose model version changed, or every stage when `isForced`, and returns its items to pending. */
export async function resetOutdatedStages({
  repository,
  events,
  stages,
  isForced,
}) {
  for (const stage of stages) {
    if (
      isForced ||
      (await repository.getModelVersion(stage.name)) !== stage.getModelVersion()
    ) {
      // The empty version makes the next run repeat a reset that a kill interrupted.
      await repository.resetStage(stage.name, '');
      await stage.clearIndex();
      await repository.resetStage(stage.name, stage.getModelVersion());
      events.emit('indexChanged');
    }
  }
}
