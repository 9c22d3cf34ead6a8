import { startCrashReports } from './crashReports';

startCrashReports(process.env.EXPO_PUBLIC_SENTRY_DSN);
