/** A fault that the operator can mend. The command line prints its message alone. */
export class OperatorError extends Error {}
