/* eslint-disable @typescript-eslint/no-require-imports -- each side crashes when loaded on the other */
import { Platform } from 'react-native';

if (Platform.OS === 'web') require('./browser/startBrowserApp');
else require('./phone/startPhoneApp');
