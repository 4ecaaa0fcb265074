import { createPhoneAdapters } from '@fridgeside/mobile/adapters/phone';
import Constants from 'expo-constants';
import { registerDevApp } from './client/registerDevApp';

// The API runs on the machine that serves the bundle.
registerDevApp(createPhoneAdapters(), Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost');
