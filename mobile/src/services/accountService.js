import { z } from "zod";
import { call } from "../lib/http";
import { profileShape, userShape } from "../lib/shapes";

const session = z.object({ token: z.string(), user: userShape });

export const accountService = {
  register: (data) => call("POST", "/auth/register", { data, answer: session }),
  signIn: (data) => call("POST", "/auth/login", { data, answer: session, stores: false }),
  signOut: (token) => call("POST", "/auth/logout", { data: {}, token }),
  profile: () => call("GET", "/me", { answer: profileShape }),
  setLanguage: (locale) => call("PATCH", "/me", { data: { locale }, answer: profileShape }),
  remove: () => call("DELETE", "/me"),
};
