import 'react-native-get-random-values';

import {registerRootComponent} from 'expo';

import App from 'src/App';
import {requireSecureServer} from 'src/phone/secureServer';
import {startServices} from 'src/phone/services';

requireSecureServer();
// Outside React, because a push or a geofence starts the app with no screen.
void startServices();
registerRootComponent(App);
