import { z } from "zod";
import { id, profileInput, registerInput, signInInput } from "#domain/inputs.js";
import { forGuests, forMembers } from "../http/access.js";
import { withIsoCreatedAt } from "../http/paging.js";
import * as records from "../http/records.js";
import { readVote } from "../votes/queries.js";
import { closeSession } from "./sessions.js";
import { register, signIn } from "./signIn.js";
import { changeUser, deleteUser } from "./users.js";

const session = records.answer({ token: z.string(), user: records.user });
const profile = records.answer({ user: records.user, voteCityId: id.nullable() });

export function accountRoutes(app, { db, clock, settings, directory, housekeeping, write }) {
  const signInBy =
    (enter) =>
    async ({ ip, body }) => {
      const { user, token } = await enter(db, { ip, settings }, body, clock.now());
      return { token, user: withIsoCreatedAt(user) };
    };
  const profileOf = async (user) => ({
    user: withIsoCreatedAt(user),
    voteCityId: await readVote(db, user.id),
  });

  app.post(
    "/auth/register",
    forGuests("Create a goer's account", { body: registerInput, response: session }),
    signInBy(register),
  );

  app.post(
    "/auth/login",
    forGuests("Sign in", { body: signInInput, response: session }),
    signInBy(signIn),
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
      await write(request, (trx) => changeUser(trx, user.email, { locale: body.locale }));
      return profileOf({ ...user, locale: body.locale });
    },
  );

  app.delete(
    "/me",
    forMembers("Delete the caller's account", { response: records.nothing }),
    async (request, reply) => {
      await directory.show(write(request, (trx) => deleteUser(trx, request.user)));
      await housekeeping.run();
      return reply.code(204).send();
    },
  );
}
