import { registerRootComponent } from 'expo';
import Root from '@/Root';
import { phoneServices } from '@/services/phone/phoneServices';

function PhoneApp() {
    return <Root services={phoneServices} />;
}

registerRootComponent(PhoneApp);
