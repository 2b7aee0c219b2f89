const DEVELOPMENT_API_PORT = 8000;

/**
 * Without `configuredUrl`, a development build reaches the API on the host that served its bundle
 * (`bundlerHostUri`, "host:port"). A release build has no such host and requires https.
 */
export function resolveServerUrl(configuredUrl?: string, bundlerHostUri?: string): string {
  if (bundlerHostUri) {
    return configuredUrl || `http://${bundlerHostUri.replace(/:\d+$/, '')}:${DEVELOPMENT_API_PORT}`;
  }
  if (!configuredUrl?.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must start with https://, got ${configuredUrl}`);
  }
  return configuredUrl;
}
