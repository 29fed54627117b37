/** A fault that the person starting the program can fix. Shown as one line, with no stack. */
export class StartupError extends Error {}

/** Another process has the embedded database open. */
export class FolderInUse extends StartupError {}
