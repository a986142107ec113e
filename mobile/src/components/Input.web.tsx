// The browser makes room for its keyboard by itself, and the sheet's own input throws there on blur.
export { TextInput as Input } from 'react-native';
