import { registerRootComponent } from 'expo';
import Root from '@/Root';
import { browserServices } from './browserServices';

function BrowserApp() {
    return <Root services={browserServices} />;
}

registerRootComponent(BrowserApp);
