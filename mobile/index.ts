import { registerRootComponent } from 'expo';

// The phone may start the bundle for the background task alone, so it is defined from here.
import './src/features/notifications/backgroundCheck';
import { App } from './src/app/App';

registerRootComponent(App);
