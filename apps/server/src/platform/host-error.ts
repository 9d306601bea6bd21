/** A problem that the host can put right. A command prints its message, without a stack. */
export class HostError extends Error {}

/** Runs a step that can only fail through a setting, and names that setting if it does. */
export async function usingSetting<T>(setting: string, step: () => T | Promise<T>): Promise<T> {
  try {
    return await step();
  } catch (cause) {
    if (cause instanceof HostError) throw cause;
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new HostError(`${setting} cannot be used: ${message || code}`, { cause });
  }
}
