import { NativeModules } from 'react-native';

const API_PORT = 8000;

/** The dev API runs on the computer that serves the bundle, so it has Metro's host name. */
export function getDevApiUrl(): string {
  const { hostname } = new URL(NativeModules.SourceCode.getConstants().scriptURL);
  return `http://${hostname}:${API_PORT}`;
}
