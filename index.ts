import { registerApp } from './src/register-app';
import { createPhoneServices } from './src/services/phone/phone-services';

registerApp(createPhoneServices());
