import AsyncStorage from '@react-native-async-storage/async-storage';
import Toast from 'react-native-simple-toast';
import { expoNetworkMonitor } from '../network/expoNetworkMonitor';
import type { Services } from '../Services';
import { createPhoneFileExchange } from './createPhoneFileExchange';
import { createNativeAuthenticator } from './createNativeAuthenticator';
import { phoneDateTimePicker } from './phoneDateTimePicker';
import { secureTokenStorage } from './secureTokenStorage';
import { phoneHeadingSensor } from './phoneHeadingSensor';

export const phoneServices: Services = {
    backendUrl: process.env.EXPO_PUBLIC_BACKEND_URL || null,
    dateTimePicker: phoneDateTimePicker,
    files: createPhoneFileExchange(),
    network: expoNetworkMonitor,
    operatorContact: process.env.EXPO_PUBLIC_OPERATOR_CONTACT || null,
    passkeys: createNativeAuthenticator(process.env.EXPO_PUBLIC_PASSKEY_DOMAIN),
    headingSensor: phoneHeadingSensor,
    storage: AsyncStorage,
    tokenStorage: secureTokenStorage,
    showToast: (message) => Toast.show(message, Toast.LONG),
};
