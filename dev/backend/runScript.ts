/** A problem that the developer can fix. It is printed as one line, without a stack trace. */
export class SetupError extends Error {}

const cleanupTasks: (() => unknown)[] = []
let shutdown: Promise<never> | undefined

/** Registers a task for when the script ends. Tasks run in reverse order. */
export function addCleanup(task: () => unknown): void {
  cleanupTasks.push(task)
}

export function isShuttingDown(): boolean {
  return shutdown !== undefined
}

export function exitScript(exitCode: number): Promise<never> {
  shutdown ??= Promise.resolve().then(async () => {
    while (cleanupTasks.length > 0) await cleanupTasks.pop()?.()
    process.exit(exitCode)
  })
  return shutdown
}

/** Runs `main`, which resolves with the exit code, and cleans up however the script ends. */
export function runScript(main: () => Promise<number>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => exitScript(130))
  main().then(exitScript, (error: unknown) => {
    if (!isShuttingDown()) console.error(error instanceof SetupError ? error.message : error)
    return exitScript(1)
  })
}
