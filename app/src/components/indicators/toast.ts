import Toast from 'react-native-simple-toast';

export function showToast(message: string): void {
  Toast.show(message, Toast.LONG);
}
