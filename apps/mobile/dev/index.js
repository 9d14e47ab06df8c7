import { AppRegistry } from 'react-native';

import { name } from '../app.json';
import { App } from '../src/App';
import { createPhoneServices } from '../src/native/phone/services';
import { getDevApiUrl } from './apiUrl';
import { DevSignInPanel } from './DevSignInPanel';
import { FakeBilling } from './FakeBilling';

const services = {
  ...createPhoneServices(getDevApiUrl()),
  SignInAccessory: DevSignInPanel,
  billing: new FakeBilling(),
};

AppRegistry.registerComponent(name, () => () => <App services={services} />);
