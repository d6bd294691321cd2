import { registerRootComponent } from 'expo';
import { BackHandler } from 'react-native';
import Root from '@/Root';
import { browserServices } from './browserServices';

// A browser has no hardware back button, and react-native-web logs an error for each listener.
BackHandler.addEventListener = () => ({ remove() {} });

function BrowserApp() {
    return <Root services={browserServices} />;
}

registerRootComponent(BrowserApp);
