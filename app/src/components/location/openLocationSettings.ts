import {Linking} from 'react-native';

export const openLocationSettings = (): Promise<void> => Linking.openSettings();
