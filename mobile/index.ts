import '@expo/metro-runtime';
import './src/theme/global.css';
import { App } from './app/App';
import { registerRootComponent } from './src/config/appRegistry';

registerRootComponent(App);
