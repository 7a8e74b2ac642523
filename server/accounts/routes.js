import { z } from "zod";
import { id, profileInput, registerInput, signInInput } from "#domain/inputs.js";
import { forGuests, forMembers } from "../http/access.js";
import { withIsoCreatedAt } from "../http/paging.js";
import * as records from "../http/records.js";
import { readVote } from "../votes/queries.js";
import { countAddressAttempt } from "./attempts.js";
import { closeSession, openSession } from "./sessions.js";
import { checkCredentials, deleteUser, registerUser, setLocale } from "./users.js";

const session = records.answer({ token: z.string(), user: records.user });
const profile = records.answer({ user: records.user, voteCityId: id.nullable() });

export function accountRoutes(app, { db, clock, settings, directory, write }) {
  const signInBy = (findUser) => async (request) => {
    await countAddressAttempt(db, request.ip, settings.authAttemptsPerMinute, clock.now());
    const user = await findUser(db, request.body, clock.now());
    return { token: await openSession(db, user.id, clock.now()), user: withIsoCreatedAt(user) };
  };
  const profileOf = async (user) => ({
    user: withIsoCreatedAt(user),
    voteCityId: await readVote(db, user.id),
  });

  app.post(
    "/auth/register",
    forGuests("Create a goer's account", { body: registerInput, response: session }),
    signInBy(registerUser),
  );

  app.post(
    "/auth/login",
    forGuests("Sign in", { body: signInInput, response: session }),
    signInBy(checkCredentials),
  );

  app.post(
    "/auth/logout",
    forMembers("End this session", { response: records.nothing }),
    async (request, reply) => {
      await write(request, (trx) => closeSession(trx, request.token));
      return reply.code(204).send();
    },
  );

  app.get("/me", forMembers("Get the caller's profile", { response: profile }), ({ user }) =>
    profileOf(user),
  );

  app.patch(
    "/me",
    forMembers("Change the caller's language", { body: profileInput, response: profile }),
    async (request) => {
      const { user, body } = request;
      await write(request, (trx) => setLocale(trx, user.id, body.locale));
      return profileOf({ ...user, locale: body.locale });
    },
  );

  app.delete(
    "/me",
    forMembers("Delete the caller's account", { response: records.nothing }),
    async (request, reply) => {
      await directory.show(write(request, (trx) => deleteUser(trx, request.user)));
      return reply.code(204).send();
    },
  );
}
