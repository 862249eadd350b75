import { AppRegistry } from 'react-native';
import App from '../../src/App';
import { createBrowserServices } from './standIns/browserServices';

const APP_KEY = 'Preview';

// A phone has every font on disk, so the preview loads them before it can go offline.
document.fonts.forEach(font => font.load());

createBrowserServices().then(services => {
  AppRegistry.registerComponent(APP_KEY, () => () => (
    <App services={services} />
  ));
  AppRegistry.runApplication(APP_KEY, {
    rootTag: document.getElementById('root'),
  });
});
