// The order matters: crash reports hear everything after them, and the database opens while the screens load.
import './services/startCrashReports';
import './store/startEarly';
import 'expo-router/entry';
