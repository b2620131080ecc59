export const PROMPT_TIMEOUT_MS = 30_000;
export const RESUME_TIMEOUT_MS = 2000;

/**
 * Calls `lock` when the user leaves the app or the vault's screens.
 *
 * Android reports 'background' both for a system prompt and for leaving, and reports nothing when the user leaves
 * from a prompt. Behind a prompt, the lock is therefore deferred to a deadline that returning in time clears.
 */
export function createLockGuard({
  platform: {os, clock, lifecycle, captureProtection},
  isUnlocked,
  lock,
}) {
  let promptCount = 0;
  let screenCount = 0;
  let deadlineAt = Infinity;
  let deadlineTimer;
  let exitTimer;
  let unsubscribe;

  function clearDeadline() {
    deadlineAt = Infinity;
    clearTimeout(deadlineTimer);
  }

  function lockWithin(timeoutMs) {
    deadlineAt = Math.min(deadlineAt, clock.now() + timeoutMs);
    clearTimeout(deadlineTimer);
    deadlineTimer = setTimeout(() => {
      clearDeadline();
      lock();
    }, deadlineAt - clock.now());
  }

  function handleLifecycleChange(state) {
    if (state === 'active') {
      // Android suspends JavaScript timers in the background.
      if (clock.now() >= deadlineAt) {
        lock();
      }
      clearDeadline();
    } else if (state === 'background') {
      if (os !== 'android' || promptCount === 0) {
        lock();
      } else if (isUnlocked()) {
        lockWithin(PROMPT_TIMEOUT_MS);
      }
    }
  }

  function handleExit() {
    lock();
    captureProtection.setEnabled(false);
  }

  return {
    start() {
      unsubscribe = lifecycle.subscribe(handleLifecycleChange);
    },

    stop() {
      unsubscribe?.();
      clearDeadline();
      clearTimeout(exitTimer);
    },

    async runSystemPrompt(showPrompt) {
      promptCount++;
      try {
        return await showPrompt();
      } finally {
        promptCount--;
        // Android delivers a prompt's result just before it resumes the app.
        if (lifecycle.getState() === 'background') {
          lockWithin(RESUME_TIMEOUT_MS);
        }
      }
    },

    /** Registers a focused vault screen and returns the function that unregisters it. */
    registerScreen() {
      screenCount++;
      clearTimeout(exitTimer);
      captureProtection.setEnabled(true);
      return () => {
        screenCount--;
        // Between two vault screens, one can lose focus before the other gains it.
        if (screenCount === 0) {
          exitTimer = setTimeout(handleExit, 0);
        }
      };
    },
  };
}
