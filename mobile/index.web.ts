import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { createBrowserAdapters } from './adapters/browser';
import { watchForReleases } from './adapters/browser/releases';
import { App } from './src/App';

const adapters = createBrowserAdapters();

registerRootComponent(() => createElement(App, { adapters }));
watchForReleases();
