import { AppRegistry } from 'react-native';

import { name } from './app.json';
import { apiUrl } from './release/config.json';
import { App } from './src/App';
import { createPhoneServices } from './src/native/phone/services';

const services = createPhoneServices(apiUrl);

AppRegistry.registerComponent(name, () => () => <App services={services} />);
