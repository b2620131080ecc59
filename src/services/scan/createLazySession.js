import {createBundledSession} from '../createBundledSession';

/** Opens a bundled graph on its first run, so that an unchanged library loads none. */
export function createLazySession(platform, modelBase64) {
  let sessionPromise = null;

  function openSession() {
    sessionPromise ??= createBundledSession(platform, modelBase64).catch(
      error => {
        sessionPromise = null;
        throw error;
      },
    );
    return sessionPromise;
  }

  return {
    run: async feeds => (await openSession()).run(feeds),

    async release() {
      const session = await sessionPromise;
      sessionPromise = null;
      await session?.release();
    },
  };
}
