import { InvalidArgumentError } from "commander";

export const parseWith = (schema, hint) => (value) => {
  const { success, data } = schema.safeParse(value);
  if (!success) throw new InvalidArgumentError(hint);
  return data;
};
