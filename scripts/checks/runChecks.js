/** Runs each check, which returns a list of problems, and sets the exit code. */
export async function runChecks(checksByTitle) {
  for (const [title, check] of Object.entries(checksByTitle)) {
    const problems = await check();
    console.log(`${problems.length === 0 ? 'PASS' : 'FAIL'} ${title}`);
    for (const problem of problems) {
      console.log(`  ${problem}`);
      process.exitCode = 1;
    }
  }
}
