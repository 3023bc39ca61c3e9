import { BASE_PORTS } from '../../dev/ports';
import { FIREBASE_OPTIONS, SEEDED_EMAIL_SUFFIX } from '../../dev/project';

export interface SourceFile {
  /** Relative to the repository root. */
  path: string;
  content: string;
}

// Metro's port is left out because React Native itself names it.
const { auth, firestore, functions, devServer, inbox } = BASE_PORTS;
const LOCAL_HOSTS = ['localhost', '127.0.0.1', '10.0.2.2'];

const STRINGS_BANNED_IN_BUNDLES = [
  ...Object.values(FIREBASE_OPTIONS),
  SEEDED_EMAIL_SUFFIX,
  ...LOCAL_HOSTS.flatMap((host) =>
    [auth, firestore, functions, devServer, inbox].map((port) => `${host}:${port}`),
  ),
];

// Libraries contain these legitimately, so they are banned only in the project's own files.
const BANNED_IN_OWN_SOURCE =
  /\blocalhost\b|127\.0\.0\.1|10\.0\.2\.2|connect\w+Emulator|_EMULATOR|__DEV__/;

function findSourceLeaks({ path, content }: SourceFile): string[] {
  if (/^(dev|test|bench|scripts)\//.test(path)) return [`includes ${path}`];
  if (!/^(index\.ts$|app\/|domain\/|functions\/)/.test(path)) return [];
  const match = BANNED_IN_OWN_SOURCE.exec(content);
  return match ? [`includes "${match[0]}" from ${path}`] : [];
}

/** Describes each test login, emulator address and development file in a release bundle. */
export function findDevLeaks(bundle: Buffer, sources: SourceFile[]): string[] {
  const leakedStrings = STRINGS_BANNED_IN_BUNDLES.filter((text) => bundle.includes(text));
  return [
    ...leakedStrings.map((text) => `includes "${text}"`),
    ...sources.flatMap(findSourceLeaks),
  ];
}
