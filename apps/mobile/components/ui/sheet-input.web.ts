// The sheet's own input throws in a browser when it loses focus.
export { TextInput as SheetInput } from 'react-native';
