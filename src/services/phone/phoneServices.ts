import AsyncStorage from '@react-native-async-storage/async-storage';
import Toast from 'react-native-simple-toast';
import type { Services } from '../Services';
import { createPhoneFileExchange } from './createPhoneFileExchange';
import { phoneDateTimePicker } from './phoneDateTimePicker';

export const phoneServices: Services = {
    backendUrl: process.env.EXPO_PUBLIC_BACKEND_URL || null,
    dateTimePicker: phoneDateTimePicker,
    files: createPhoneFileExchange(),
    storage: AsyncStorage,
    showToast: (message) => Toast.show(message, Toast.LONG),
};
