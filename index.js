import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import App from './src/App';
import { createNativeServices } from './src/services/native/createNativeServices';

// Android calls this provider for each new activity, which can have its own
// launch link although the JavaScript runtime is the same.
AppRegistry.registerComponent(appName, () => {
  const services = createNativeServices();
  return function Root() {
    return <App services={services} />;
  };
});
