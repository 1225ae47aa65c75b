import { ExpoRoot } from 'expo-router';

// Apart from the entry point's side effects, which Fast Refresh would repeat when a route changes.
export function Routes() {
  return <ExpoRoot context={require.context('./app')} />;
}
