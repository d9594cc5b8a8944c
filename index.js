// Hermes has no `crypto.getRandomValues`.
import 'react-native-get-random-values';
import { useState } from 'react';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createPhoneDevice } from './src/device/phone/createPhoneDevice';

function createServices(serverUrl) {
  if (!serverUrl?.startsWith('https://')) {
    throw new Error(
      `SITEROLL_SERVER_URL must start with https://, but is "${serverUrl}"`,
    );
  }
  return createPhoneDevice(serverUrl);
}

/** The native project passes `serverUrl` from its build configuration. */
function Root({ serverUrl }) {
  const [services] = useState(() => createServices(serverUrl));
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
