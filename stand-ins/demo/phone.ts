export const EXPO_PORT = 8081;

export function phoneSteps(host: string, port: number): string[] {
  const address = `http://${host}:${port}`;
  return [
    'Install Expo Go on a phone in this Wi-Fi.',
    `In a checkout, run: EXPO_PUBLIC_API_URL=${address} REACT_NATIVE_PACKAGER_HOSTNAME=${host} npm start -w mobile -- --go --port ${EXPO_PORT}`,
    `Scan the code that it prints, or open exp://${host}:${EXPO_PORT} in Expo Go.`,
    'Put a station at the phone’s position, under “Go elsewhere” on the demo’s page.',
  ];
}
