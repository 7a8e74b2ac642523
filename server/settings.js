import path from "node:path";
import { z } from "zod";

const unsetIfEmpty = (schema) =>
  z.preprocess((value) => (value === "" ? undefined : value), schema);

const limitOf = (usual) => unsetIfEmpty(z.coerce.number().int().min(1).default(usual));

const proxyAddress = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);
const trustedProxies = z.union(
  [
    z.stringbool(),
    z
      .string()
      .transform((list) => list.split(/\s*,\s*/))
      .pipe(z.array(proxyAddress)),
  ],
  "use true, false, or addresses and ranges separated by commas",
);

const environment = z.object({
  PORT: unsetIfEmpty(z.coerce.number().int().min(0).max(65535).default(4000)),
  HOST: unsetIfEmpty(z.string().default("127.0.0.1")),
  NIGHTLIFE_DATA: unsetIfEmpty(z.string().default("./data")),
  DATABASE_URL: unsetIfEmpty(
    z
      .string()
      .regex(/^postgres(ql)?:\/\//, "must start with postgres://")
      .optional(),
  ),
  AUTH_ATTEMPTS_PER_MINUTE: limitOf(30),
  REGISTRATIONS_PER_DAY: limitOf(50),
  REPORTED_VENUES_PER_HOUR: limitOf(40),
  USER_REQUESTS_PER_MINUTE: limitOf(600),
  TRUST_PROXY: unsetIfEmpty(trustedProxies.default(false)),
});

export function readSettings(variables) {
  const { data, error } = environment.safeParse(variables);
  if (error) throw new Error(`${error.issues[0].path[0]}: ${error.issues[0].message}`);
  return {
    port: data.PORT,
    host: data.HOST,
    database: data.DATABASE_URL
      ? { url: data.DATABASE_URL }
      : { file: path.resolve(data.NIGHTLIFE_DATA, "nightlife.sqlite") },
    authAttemptsPerMinute: data.AUTH_ATTEMPTS_PER_MINUTE,
    registrationsPerDay: data.REGISTRATIONS_PER_DAY,
    reportedVenuesPerHour: data.REPORTED_VENUES_PER_HOUR,
    userRequestsPerMinute: data.USER_REQUESTS_PER_MINUTE,
    // Only the nearest hop is believed: a client can write any address further left in the header.
    trustProxy: data.TRUST_PROXY === true ? (_address, hop) => hop === 0 : data.TRUST_PROXY,
  };
}
