export const LOOPBACK_HOST = '127.0.0.1';

function defineSuite(name: string, portOffset: number) {
  return {
    name,
    // The `demo-` prefix stops the Firebase CLI and SDKs from contacting a real project.
    projectId: `demo-courtjot-${name}`,
    /** The address of Auth and Firestore. The other emulators always listen on loopback. */
    host: LOOPBACK_HOST,
    ports: {
      auth: 9099 + portOffset,
      firestore: 8080 + portOffset,
      firestoreWebSocket: 9150 + portOffset,
      functions: 5001 + portOffset,
      eventarc: 9299 + portOffset,
      tasks: 9499 + portOffset,
      hub: 4400 + portOffset,
      logging: 4500 + portOffset,
    },
  };
}

export type EmulatorSuite = ReturnType<typeof defineSuite>;

// Separate ports let the tests run while `npm run dev` is up.
export const DEV_SUITE = defineSuite('dev', 0);
export const TEST_SUITE = defineSuite('test', 10_000);

export function getAuthUrl({ host, ports }: EmulatorSuite): string {
  return `http://${host}:${ports.auth}`;
}
