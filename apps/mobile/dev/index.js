import { AppRegistry } from 'react-native';

import { name } from '../app.json';
import { App } from '../src/App';
import { createPhoneServices } from '../src/native/phone/services';
import { getDevApiUrl } from './apiUrl';

const services = createPhoneServices(getDevApiUrl());

AppRegistry.registerComponent(name, () => () => <App services={services} />);
