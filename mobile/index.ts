import './utils/configureZod';
// Defines the background task, which runs without the app being drawn.
import './clients/notifier';
import { registerRootComponent } from 'expo';
import { App } from './App';

registerRootComponent(App);
