import { randomBytes } from "node:crypto";

export const randomId = () => randomBytes(9).toString("base64url");
