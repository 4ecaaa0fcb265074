import '@expo/metro-runtime';
import { createBrowserAdapters } from '@fridgeside/mobile/adapters/browser';
import { registerDevApp } from './client/registerDevApp';

registerDevApp(createBrowserAdapters(), window.location.hostname);
