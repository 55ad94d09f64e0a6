/**
 * Builds the release bundle and its Hermes bytecode for both platforms, and
 * checks what can be checked without Gradle or Xcode.
 */
import {execFileSync} from 'node:child_process';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  statSync,
} from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['android', 'ios'] as const;
type Platform = (typeof PLATFORMS)[number];

interface CliConfig {
  dependencies: Record<
    string,
    {platforms: Record<Platform, object | null>} | undefined
  >;
}

const projectDirectory = path.resolve(__dirname, '..');
const outputDirectory = path.join(projectDirectory, 'out', 'bundle');
const cliPath = path.join(
  path.dirname(require.resolve('react-native/package.json')),
  'cli.js',
);

/** A reserved domain: a bundle built without the setting reaches no server. */
const serverUrl = process.env.TREADLE_SERVER_URL ?? 'https://treadle.invalid';

/** Firebase is bundled always, and linked only when its file exists. */
const FIREBASE_FILES: Record<Platform, string> = {
  android: 'android/app/google-services.json',
  ios: 'ios/GoogleService-Info.plist',
};

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function runCli(args: string[], stdout: 'pipe' | 'inherit'): string {
  return execFileSync(process.execPath, [cliPath, ...args], {
    cwd: projectDirectory,
    env: {...process.env, TREADLE_SERVER_URL: serverUrl},
    encoding: 'utf8',
    stdio: ['ignore', stdout, 'inherit'],
  });
}

/** Returns the bundle's source files, relative to the project, with forward slashes. */
function buildBundle(platform: Platform, bundlePath: string): string[] {
  const sourceMapPath = `${bundlePath}.map`;
  runCli(
    [
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
    ],
    'inherit',
  );
  const {sources}: {sources: string[]} = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  return sources.map(source =>
    path.relative(projectDirectory, source).replaceAll(path.sep, '/'),
  );
}

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  const compilerPath = path.join(
    path.dirname(require.resolve('hermes-compiler/package.json')),
    'hermesc',
    HERMESC_PATHS[process.platform] ?? process.platform,
  );
  execFileSync(
    compilerPath,
    ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath],
    {
      stdio: 'inherit',
    },
  );
}

function findDevelopmentSources(sources: string[]): string[] {
  return sources.filter(source =>
    /^(dev|test)\/|^src\/.*\.test\.tsx?$/.test(source),
  );
}

function hasNativeCode(packageName: string, platform: Platform): boolean {
  const directory = path.join(projectDirectory, 'node_modules', packageName);
  return platform === 'android'
    ? existsSync(path.join(directory, 'android', 'build.gradle'))
    : readdirSync(directory).some(fileName => fileName.endsWith('.podspec'));
}

/** Bundled packages whose native code the CLI would not link. */
function findUnlinkedPackages(
  sources: string[],
  platform: Platform,
  {dependencies}: CliConfig,
): string[] {
  const hasFirebase = existsSync(
    path.join(projectDirectory, FIREBASE_FILES[platform]),
  );
  const packageNames = sources.flatMap(
    source => /^node_modules\/((?:@[^/]+\/)?[^/]+)\//.exec(source)?.[1] ?? [],
  );
  return [...new Set(packageNames)].filter(
    name =>
      name !== 'react-native' &&
      (hasFirebase || !name.startsWith('@react-native-firebase/')) &&
      hasNativeCode(name, platform) &&
      !dependencies[name]?.platforms[platform],
  );
}

function reportProblems(description: string, names: string[]): void {
  if (names.length > 0) {
    console.error(`${description}:\n  ${names.join('\n  ')}`);
    process.exitCode = 1;
  }
}

mkdirSync(outputDirectory, {recursive: true});
const cliConfig: CliConfig = JSON.parse(runCli(['config'], 'pipe'));
for (const platform of PLATFORMS) {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  const bytecodePath = path.join(outputDirectory, `${platform}.hbc`);
  const sources = buildBundle(platform, bundlePath);
  reportProblems(
    `The ${platform} bundle contains development files`,
    findDevelopmentSources(sources),
  );
  reportProblems(
    `The ${platform} bundle imports packages that are not autolinked`,
    findUnlinkedPackages(sources, platform, cliConfig),
  );
  compileBytecode(bundlePath, bytecodePath);
  const sizeMb = (statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(
    `${path.relative(projectDirectory, bytecodePath)}: ${sources.length} modules, ${sizeMb} MB`,
  );
}
