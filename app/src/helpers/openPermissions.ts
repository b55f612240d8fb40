import {Linking} from 'react-native';

export const openPermissions = (): Promise<void> => Linking.openSettings();
