// The entry point of debug builds: the phone's services, plus local billing and reminders.
import 'react-native-get-random-values';
import { useState } from 'react';
import { AppRegistry } from 'react-native';
import { App } from '../../App';
import { name as appName } from '../../app.json';
import { createPhoneDevice } from '../../src/device/phone/createPhoneDevice';
import { createLocalBilling } from '../billing/localBilling';
import { createNotifeeNotifier } from './notifeeNotifier';

// Created outside React, because Android delivers background events without mounting the app.
const notifier = createNotifeeNotifier();

function createServices(serverUrl) {
  const device = createPhoneDevice(serverUrl);
  return {
    ...device,
    notifier,
    billing: createLocalBilling(device.keyValueStore),
  };
}

function DevRoot({ serverUrl }) {
  const [services] = useState(() => createServices(serverUrl));
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => DevRoot);
