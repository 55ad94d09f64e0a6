import type {AxiosInstance} from 'axios';
import {AccessToken} from '../../src/api/AccessToken';
import {
  patchUser,
  postLogin,
  postRegistration,
} from '../../src/api/accountRequests';
import {createHttpClient} from '../../src/api/createHttpClient';
import type {AuthSession, Credentials} from '../../src/api/generated';
import {toRequestFailure} from '../../src/api/RequestError';
import {MAX_BATCH_SIZE, postWorkoutBatch} from '../../src/api/workoutRequests';
import {noOpCrashReporter} from '../../src/services/CrashReporter';
import {MemoryTokenStore} from '../standIns/MemoryTokenStore';
import {createDemoWorkouts, DEMO_GOALS} from './createDemoWorkouts';
import {DEMO_LOGINS, type DemoLogin} from './demoLogins';
import {loadDemoPosts} from './loadDemoPosts';

/** Creates the demo accounts, their last month of workouts and their posts. Idempotent. */
export async function loadDemoData(serverUrl: string): Promise<void> {
  const clients = new Map<string, AxiosInstance>();
  for (const login of DEMO_LOGINS) {
    clients.set(login.displayName, await loadDemoAccount(serverUrl, login));
  }
  await loadDemoPosts(clients);
}

/** Resolves to the account's signed-in HTTP client. */
async function loadDemoAccount(
  serverUrl: string,
  {displayName, ...credentials}: DemoLogin,
): Promise<AxiosInstance> {
  const accessToken = new AccessToken(new MemoryTokenStore());
  const http = createHttpClient(
    {serverUrl, crashReporter: noOpCrashReporter},
    accessToken,
  );
  const {token, user} = await signInOrRegister(http, credentials);
  await accessToken.set(token);

  const isProfileUnedited = user.updatedAt === user.createdAt;
  if (isProfileUnedited) {
    await patchUser(http, {
      displayName,
      ...DEMO_GOALS,
      leaderboardOptIn: true,
      communityRulesAccepted: true,
    });
  }

  const workouts = createDemoWorkouts(user.id, new Date());
  while (workouts.length > 0) {
    const batch = workouts.splice(0, MAX_BATCH_SIZE);
    for (const {id, error} of await postWorkoutBatch(http, batch)) {
      if (error) {
        throw new Error(`demo workout ${id} was rejected: ${error.message}`);
      }
    }
  }
  return http;
}

async function signInOrRegister(
  http: AxiosInstance,
  credentials: Credentials,
): Promise<AuthSession> {
  try {
    return await postLogin(http, credentials);
  } catch (error) {
    if (toRequestFailure(error).code !== 'invalid_credentials') {
      throw error;
    }
    return postRegistration(http, credentials);
  }
}
