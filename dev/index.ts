import { createBrowserServices } from './browser/browser-services';
import { registerApp } from '../src/register-app';

registerApp(createBrowserServices());
