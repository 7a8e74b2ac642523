/** Something that could not be done. Its `code` has a translation under `failures`. */
export class Failure extends Error {
  constructor({ code, fields, nextAllowedAt }) {
    super(code);
    Object.assign(this, { code, fields, nextAllowedAt });
  }
}

/** For `catch`, where one refusal means that the wish has already come true. */
export const forgiving = (code) => (failure) => {
  if (failure.code !== code) throw failure;
};
