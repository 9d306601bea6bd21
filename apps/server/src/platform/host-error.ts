/** A problem that the host can put right. A command prints its message, without a stack. */
export class HostError extends Error {}
