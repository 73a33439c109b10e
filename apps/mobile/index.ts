import './config/no-eval';
import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { App } from './App';
import { startCrashReports } from './device/crash-reports';

startCrashReports();

// On the web, sign-in ends in a pop-up that only has to hand its answer back.
if (maybeCompleteAuthSession().type !== 'success') registerRootComponent(App);
