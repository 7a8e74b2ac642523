import { dataOf, http } from "../lib/http";

export const accountService = {
  register: (details) => http.post("/auth/register", details).then(dataOf),
  signIn: (credentials) => http.post("/auth/login", credentials).then(dataOf),
  signOut: (token) =>
    http.post("/auth/logout", undefined, { headers: { Authorization: `Bearer ${token}` } }),
  profile: () => http.get("/me").then(dataOf),
  setLanguage: (locale) => http.patch("/me", { locale }),
  remove: () => http.delete("/me"),
};
