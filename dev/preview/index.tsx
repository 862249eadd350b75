import { AppRegistry } from 'react-native';
import App from '../../src/App';
import { createBrowserServices } from './standIns/browserServices';

const APP_KEY = 'Preview';

createBrowserServices().then(services => {
  AppRegistry.registerComponent(APP_KEY, () => () => (
    <App services={services} />
  ));
  AppRegistry.runApplication(APP_KEY, {
    rootTag: document.getElementById('root'),
  });
});
