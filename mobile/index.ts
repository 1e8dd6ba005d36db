import '@expo/metro-runtime';
import './src/theme/global.css';
import { registerRootComponent } from 'expo';
import { App } from './app/App';

registerRootComponent(App);
