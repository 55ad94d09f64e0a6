// uuid needs crypto.getRandomValues, so this import is first.
import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import {name as appName} from './app.json';
import {App} from './src/App';
import {createRuntime} from './src/runtime';
import {createNativeServices} from './src/services/native/createNativeServices';

// Created outside React: Android evaluates this file without an activity to
// deliver a notification event, and destroys the activity during a workout.
const runtime = createRuntime(createNativeServices());

function Root() {
  return <App runtime={runtime} />;
}

AppRegistry.registerComponent(appName, () => Root);
