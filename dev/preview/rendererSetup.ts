import { TextInput } from 'react-native';
import './phone.css';

// react-native-web lacks this React Native function, which the bottom sheet calls on blur.
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
