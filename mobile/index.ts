import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { createPhoneAdapters } from './adapters/phone';
import { createPhoneNotifier } from './adapters/phone/notifier';
import { App } from './src/App';

const adapters = { ...createPhoneAdapters(), notifier: createPhoneNotifier() };

registerRootComponent(() => createElement(App, { adapters }));
