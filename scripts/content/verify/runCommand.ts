/** Runs `command`. If it throws, prints the message without a stack trace and makes the process fail. */
export async function runCommand(
  command: () => void | Promise<void>,
): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  }
}
