import '@expo/metro-runtime';
import './src/theme/global.css';
// A transport must be listening before the app draws, to catch the tap that launched it.
import './src/config/pushChannel';
import { registerRootComponent } from 'expo';
import { App } from './app/App';

registerRootComponent(App);
