export const EXIT_BAD_SETTING = 2;

/** An error that ends the command with an exit code of its own. */
export class Failure extends Error {
  constructor(
    message: string,
    readonly exitCode: number,
  ) {
    super(message);
  }
}
