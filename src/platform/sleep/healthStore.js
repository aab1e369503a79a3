import { Platform } from 'react-native';
import { appleHealth } from './appleHealth.js';
import { healthConnect } from './healthConnect.js';

export const healthStore = Platform.select({ ios: appleHealth, android: healthConnect });
