/** Something that could not be done. Its `code` has a translation under `failures`. */
export class Failure extends Error {
  constructor({ code, fields, nextAllowedAt }) {
    super(code);
    Object.assign(this, { code, fields, nextAllowedAt });
  }
}
