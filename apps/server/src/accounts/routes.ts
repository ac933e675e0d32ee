import {
  accountDeletionSchema,
  deviceSchema,
  passwordChangeSchema,
  profileChangeSchema,
  refreshTokenSchema,
  signInSchema,
  signOutSchema,
  signUpSchema,
  tokenPairSchema,
  userSchema,
} from '@shot-analysis/core';
import { bearerTokenOf, PUBLIC } from '../http/require-sign-in.ts';
import type { Routes } from '../http/route-types.ts';
import { changePassword } from './change-password.ts';
import { deleteAccount } from './delete-account.ts';
import { registerDevice } from './devices.ts';
import { changeProfile, toUser } from './profile.ts';
import { endSession, endSessionWithToken, findSignedIn, refreshSession } from './sessions.ts';
import { signIn, signUp } from './sign-in.ts';

export const accountRoutes: Routes = (api, services) => {
  const tokens = { 200: tokenPairSchema };

  api.post(
    '/auth/signup',
    { ...PUBLIC, schema: { summary: 'Create an account', body: signUpSchema, response: tokens } },
    ({ body, ip }) => signUp(services, body, ip),
  );

  api.post(
    '/auth/signin',
    { ...PUBLIC, schema: { summary: 'Sign in', body: signInSchema, response: tokens } },
    ({ body, ip }) => signIn(services, body, ip),
  );

  api.post(
    '/auth/refresh',
    {
      ...PUBLIC,
      schema: { summary: 'Trade a refresh token for a new pair', body: refreshTokenSchema, response: tokens },
    },
    ({ body }) => refreshSession(services, body.refreshToken),
  );

  api.post(
    '/auth/signout',
    {
      ...PUBLIC,
      schema: { summary: 'End the session that either token belongs to', body: signOutSchema },
    },
    async (request, reply) => {
      const signedIn = await findSignedIn(services, bearerTokenOf(request) ?? '');
      if (signedIn) await endSession(services.db, signedIn.sessionId);
      if (request.body.refreshToken) await endSessionWithToken(services.db, request.body.refreshToken);
      return reply.status(204).send();
    },
  );

  api.get('/me', { schema: { summary: 'The signed-in user', response: { 200: userSchema } } }, async ({ user }) =>
    toUser(user),
  );

  api.patch(
    '/me',
    { schema: { summary: 'Change the profile', body: profileChangeSchema, response: { 200: userSchema } } },
    ({ user, body }) => changeProfile(services, user.id, body),
  );

  api.post(
    '/me/password',
    {
      schema: {
        summary: 'Change the password and sign out other devices',
        body: passwordChangeSchema,
        response: tokens,
      },
    },
    ({ user, body }) => changePassword(services, user, body),
  );

  api.delete(
    '/me',
    { schema: { summary: 'Delete the account with its videos and records', body: accountDeletionSchema } },
    async ({ user, body }, reply) => {
      await deleteAccount(services, user, body.password);
      return reply.status(204).send();
    },
  );

  api.post(
    '/devices',
    { schema: { summary: "Register this device's push token", body: deviceSchema } },
    async ({ sessionId, body }, reply) => {
      await registerDevice(services, sessionId, body);
      return reply.status(204).send();
    },
  );
};
