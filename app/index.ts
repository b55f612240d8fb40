import 'react-native-get-random-values';

import {registerRootComponent} from 'expo';

import App from 'src/App';
import {languageRestored} from 'src/i18n/language';
import {requireSecureServer} from 'src/startup/secureServer';
import {startServices} from 'src/startup/services';

requireSecureServer();
// Outside React, because a push or a geofence starts the app with no screen.
void languageRestored.then(startServices);
registerRootComponent(App);
