import path from 'node:path';

/** Resolves a path argument against the directory in which `npm run` was typed. */
export const resolveArgumentPath = argument =>
  path.resolve(process.env.INIT_CWD ?? '', argument);

/** Runs a script's `main`, then exits without waiting for the timers of the app's services. */
export async function runCommand(main) {
  try {
    await main();
  } catch (error) {
    console.error(error);
    process.exitCode = 1;
  }
  process.stdout.write('', () => process.exit());
}
