// Replaces the network calls of the Firebase SDK. Import it before any module of the app.

jest.mock('firebase/auth', () => ({
  onAuthStateChanged: (auth, listener) => auth.onAuthStateChanged(listener),
  signInWithCustomToken: (auth, token) => auth.signIn(token),
  signOut: (auth) => auth.signOut(),
}));

jest.mock('firebase/functions', () => ({
  ...jest.requireActual('firebase/functions'),
  httpsCallable: (functions) => functions.call,
}));

jest.mock('firebase/firestore', () => jest.requireActual('./fakeFirestore').firestoreModule);

/** A custom token is the user id itself. */
function createFakeAuth() {
  const listeners = [];
  const auth = {
    currentUser: null,
    authStateReady: async () => undefined,
    onAuthStateChanged: (listener) => listeners.push(listener),
    signIn: async (uid) =>
      setUser({ uid, getIdToken: async () => uid, getIdTokenResult: async () => ({ claims: {} }) }),
    signOut: async () => setUser(null),
  };

  function setUser(user) {
    auth.currentUser = user;
    for (const listener of listeners) listener(user);
  }

  return auth;
}

/** `handlers` maps an operation name to a function from its input to its output. */
function createFakeFunctions() {
  const functions = {
    handlers: {},
    call: async ({ operation, input }) => ({ data: await functions.handlers[operation](input) }),
  };
  return functions;
}

export function createFakeFirebase() {
  return { auth: createFakeAuth(), functions: createFakeFunctions(), firestore: { documents: {} } };
}
