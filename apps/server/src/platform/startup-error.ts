/** A fault that the person starting the program can fix. Shown as one line, with no stack. */
export class StartupError extends Error {}
