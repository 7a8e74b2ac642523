import { startServer } from "./server.js";

/** A server with one bar, open 17:00 to 02:00 unless `fields` say otherwise, and two goers. */
export async function startAtBar(t, now, { fields = {}, ...options } = {}) {
  const server = await startServer(t, { now, ...options });
  const [bar] = await server.addVenues([fields]);
  const [ana, ben] = await Promise.all([server.signUp("ana"), server.signUp("ben")]);
  async function bothReport(level, through = server) {
    await through.report(ana, bar, level);
    return through.report(ben, bar, level);
  }
  return { server, bar, ana, ben, bothReport };
}
