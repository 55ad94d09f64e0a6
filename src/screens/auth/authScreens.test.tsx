import {fireEvent, screen} from '@testing-library/react-native';
import {createWalks, SAM} from '../../../test/support/AccountPhone';
import {
  createTestPhone,
  renderApp,
  renderGuestApp,
} from '../../../test/support/renderApp';

async function openFromWelcome(action) {
  const phone = createTestPhone();
  const sam = phone.server.tables.addAccount(SAM);
  const app = await renderApp(phone);
  await app.tap(action);

  async function submit({email, password}) {
    await app.fill('E-mail', email);
    await app.fill('Password', password);
    await app.tap(action);
  }

  return {...app, server: phone.server, sam, submit};
}

const queryHomeTab = () => screen.queryByRole('tab', {name: 'Home'});

describe('Welcome', () => {
  test('a failure to create the guest is shown', async () => {
    const app = await renderApp();
    app.phone.storage.shouldFailWrites = true;
    await app.tap('Continue as guest');
    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be saved/);
  });

  test('a retry after that failure leads to Home', async () => {
    const app = await renderApp();
    app.phone.storage.shouldFailWrites = true;
    await app.tap('Continue as guest');
    app.phone.storage.shouldFailWrites = false;
    await app.tap('Continue as guest');
    expect(queryHomeTab()).toBeOnTheScreen();
  });
});

describe('Sign in', () => {
  test('an address with capitals and spaces leads to Home', async () => {
    const {submit} = await openFromWelcome('Sign in');
    await submit({...SAM, email: ' Sam@Example.com '});
    expect(queryHomeTab()).toBeOnTheScreen();
  });

  test('a wrong password is an inline error, and the fields keep their text', async () => {
    const {submit} = await openFromWelcome('Sign in');
    await submit({...SAM, password: 'not the password'});
    expect(screen.getByRole('alert')).toHaveTextContent(
      /password is incorrect/,
    );
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(SAM.email);
  });

  test('an unreachable server is explained', async () => {
    const {submit, server} = await openFromWelcome('Sign in');
    server.isOffline = true;
    await submit(SAM);
    expect(screen.getByRole('alert')).toHaveTextContent(
      /Check your connection/,
    );
  });

  test('a retry after a failed request needs no retyping', async () => {
    const {submit, server, tap} = await openFromWelcome('Sign in');
    server.isOffline = true;
    await submit(SAM);
    server.isOffline = false;
    await tap('Sign in');
    expect(queryHomeTab()).toBeOnTheScreen();
  });

  test("a rate limit shows the server's message", async () => {
    const {submit, server} = await openFromWelcome('Sign in');
    const body = {code: 'rate_limited', message: 'Too many attempts.'};
    server.refusal = {status: 429, body};
    await submit(SAM);
    expect(screen.getByRole('alert')).toHaveTextContent(body.message);
  });

  test('the Go key sends no second request while one is pending', async () => {
    const {submit, server, run, advance} = await openFromWelcome('Sign in');
    server.delayMs = 1000;
    await submit(SAM);
    await run(() =>
      fireEvent(screen.getByLabelText('Password'), 'submitEditing'),
    );
    await advance(5000);
    expect(server.listRequests('POST /auth/login')).toHaveLength(1);
  });

  test('is disabled while a session is active', async () => {
    const app = await renderGuestApp();
    const pad = await app.addDevice();
    await app.tap(/^Start/);
    await app.tap('Start');
    await app.advance(70_000);
    await app.tap('Stop');
    await app.advance(5000);
    await app.tap('Sign in');

    pad.pressRemote({cmd: 'start'});
    await app.advance(5000);

    expect(screen.getByRole('button', {name: 'Sign in'})).toBeDisabled();
    expect(screen.getByText(/Finish your workout first/)).toBeOnTheScreen();
  });

  test('the password is hidden until the user shows it', async () => {
    const {tap} = await openFromWelcome('Sign in');
    expect(screen.getByLabelText('Password')).toHaveProp(
      'secureTextEntry',
      true,
    );
    await tap('Show password');
    expect(screen.getByLabelText('Password')).toHaveProp(
      'secureTextEntry',
      false,
    );
  });
});

describe('Create account', () => {
  test('invalid fields show their errors and send nothing', async () => {
    const {submit, server} = await openFromWelcome('Create account');
    await submit({email: 'sam', password: 'short'});
    expect(
      screen.getByText('Enter an address like name@example.com.'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Use at least 8 characters.')).toBeOnTheScreen();
    expect(server.requests).toEqual([]);
  });

  test('a taken address is an inline error', async () => {
    const {submit} = await openFromWelcome('Create account');
    await submit(SAM);
    expect(screen.getByRole('alert')).toHaveTextContent(/already exists/);
  });

  test('the typed address carries over to Sign in', async () => {
    const {fill, tap} = await openFromWelcome('Create account');
    await fill('E-mail', SAM.email);
    await tap('Sign in');
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(SAM.email);
  });
});

describe('password reset', () => {
  async function requestCode() {
    const app = await openFromWelcome('Sign in');
    await app.fill('E-mail', SAM.email);
    await app.tap('Forgot password?');
    await app.tap('Send code');

    async function submitCode(code) {
      await app.fill('Code', code);
      await app.fill('New password', 'a new password');
      await app.tap('Set new password');
    }

    return {...app, submitCode};
  }

  test('the e-mailed code sets the password and leads to Home', async () => {
    const {submitCode, sam} = await requestCode();
    await submitCode(sam.resetCode);
    expect(sam.password).toBe('a new password');
    expect(queryHomeTab()).toBeOnTheScreen();
  });

  test('a wrong code is an inline error', async () => {
    const {submitCode} = await requestCode();
    await submitCode('000000');
    expect(screen.getByRole('alert')).toHaveTextContent(/code is incorrect/);
  });

  test('the user can ask for a new code', async () => {
    const {tap, server} = await requestCode();
    await tap('Send a new code');
    expect(server.listRequests('POST /auth/password-reset')).toHaveLength(2);
  });
});

describe('the merge prompt', () => {
  async function signInAsGuestWithWorkouts() {
    const app = await renderGuestApp();
    const guestId = app.store.getState().account.profile.id;
    app.phone.server.tables.addAccount(SAM);
    await app.run(() => app.workouts.add(guestId, createWalks(2)));
    await app.run(() => app.tasks.account.signIn(SAM));
    return app;
  }

  test('closes when the user keeps the workouts separate', async () => {
    const app = await signInAsGuestWithWorkouts();
    expect(screen.getByText(/2 guest workouts/)).toBeOnTheScreen();
    await app.tap('Keep separate');
    expect(screen.queryByText(/2 guest workouts/)).toBeNull();
  });

  test('shows a failure and stays open', async () => {
    const app = await signInAsGuestWithWorkouts();
    app.phone.storage.shouldFailWrites = true;
    await app.tap('Add to my account');
    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be saved/);
  });

  test('gives way to a session that the remote starts', async () => {
    const app = await signInAsGuestWithWorkouts();
    const pad = await app.addDevice();
    pad.pressRemote({cmd: 'start'});
    await app.advance(10_000);
    expect(screen.queryByText(/2 guest workouts/)).toBeNull();
  });
});
