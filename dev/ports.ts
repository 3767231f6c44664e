export const DEFAULT_APP_PORT = 8081;

interface DevPorts {
  print: number;
  sync: number;
  identity: number;
}

/**
 * Derives the ports of the dev services from the port that serves the app. The bundle therefore
 * contains no address, and one setting moves every port of a checkout.
 */
export function getDevPorts(appPort: number): DevPorts {
  return { print: appPort + 100, sync: appPort + 200, identity: appPort + 300 };
}

/** `appHost` is the `hostname:port` that serves the app. */
export function getServiceUrl(appHost: string, service: keyof DevPorts): string {
  const { hostname, port } = new URL(`http://${appHost}`);
  return `http://${hostname}:${getDevPorts(Number(port))[service]}`;
}
