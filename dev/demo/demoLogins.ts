export interface DemoLogin {
  displayName: string;
  email: string;
  password: string;
}

/** The accounts that `loadDemoData` creates on the development server. */
export const DEMO_LOGINS: DemoLogin[] = ['Sam', 'Priya', 'Marco', 'Lena'].map(
  displayName => ({
    displayName,
    email: `${displayName.toLowerCase()}@example.com`,
    password: 'treadle-demo',
  }),
);
