// Ports that share a last digit are thousands apart, so offsets in steps of 10 never collide.
export const BASE_PORTS = {
  app: 8081,
  inbox: 1080,
  smtp: 1025,
  devServer: 4010,
  functions: 5001,
  firestore: 8080,
  auth: 9099,
  hub: 4402,
  logging: 4503,
  firestoreWebsocket: 9154,
  eventarc: 9296,
  tasks: 9497,
};

export type Ports = typeof BASE_PORTS;

export function getPorts(offset: number): Ports {
  const entries = Object.entries(BASE_PORTS).map(([name, port]) => [name, port + offset]);
  return Object.fromEntries(entries) as Ports;
}
