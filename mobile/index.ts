import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { createPhoneAdapters } from './adapters/phone';
import { App } from './src/App';

const adapters = createPhoneAdapters();

registerRootComponent(() => createElement(App, { adapters }));
