/** An expected failure, such as a busy port. It is reported as one line, with no stack trace. */
export class ScriptError extends Error {}
