// The sheet's own input calls a focus API that react-native-web lacks, and a browser makes room
// for its keyboard unaided.
export {TextInput as default} from 'react-native';
